import NativePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { ConfirmDialog } from '@/src/components/dialog/ConfirmDialog';
import type { DateTimePicker, DateTimePickerProps } from '@/src/services/dateTimePicker';
import { useTheme } from '@/src/theme/ThemeProvider';

/** Android's picker is a dialog of its own; the iOS picker is a view that needs one around it. */
export const SystemDateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;

function AndroidPicker({
  mode,
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      mode={mode}
      value={initialValue}
      minimumDate={minimumDate}
      onValueChange={(_event, value) => onConfirm(value)}
      onDismiss={onCancel}
    />
  );
}

function IosPicker({
  mode,
  title,
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [value, setValue] = useState(initialValue);

  return (
    <ConfirmDialog
      visible
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={() => onConfirm(value)}
      onCancel={onCancel}
    >
      <NativePicker
        mode={mode}
        display="spinner"
        value={value}
        minimumDate={minimumDate}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, newValue) => setValue(newValue)}
        style={styles.picker}
      />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
