import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/src/components/button/IconButton';
import { Icon } from '@/src/components/icon/Icon';
import { defineStyles } from '@/src/theme/defineStyles';

import { AppTextInput } from './AppTextInput';

interface SearchFieldProps {
  /** The placeholder and the screen reader label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={20} />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors, radius, size, spacing }) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: size.touchTarget,
    paddingHorizontal: size.touchTarget,
    borderRadius: radius.card,
    borderColor: colors.outline,
  },
  searchIcon: { position: 'absolute', start: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', end: 0 },
}));
