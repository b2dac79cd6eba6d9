import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/src/components/dialog/ConfirmDialog';
import type { DateTimePickerProps } from '@/src/services/dateTimePicker';
import { useTheme } from '@/src/theme/ThemeProvider';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  title,
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark, radius, size, spacing, typography } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const inputFormat = INPUT_FORMATS[mode];

  function confirmValue(): void {
    if (inputRef.current?.reportValidity()) {
      onConfirm(parse(inputRef.current.value, inputFormat, initialValue));
    }
  }

  return (
    <ConfirmDialog
      visible
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={confirmValue}
      onCancel={onCancel}
    >
      <input
        ref={inputRef}
        type={mode}
        aria-label={title}
        required
        defaultValue={format(initialValue, inputFormat)}
        min={minimumDate && format(minimumDate, inputFormat)}
        style={{
          padding: spacing.md,
          border: `${size.border}px solid ${colors.border}`,
          borderRadius: radius.control,
          background: colors.surface,
          color: colors.textHeading,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: typography.cardTitle.fontFamily,
          fontSize: typography.cardTitle.fontSize,
        }}
      />
    </ConfirmDialog>
  );
}
