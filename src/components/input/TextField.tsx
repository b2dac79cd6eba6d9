import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/text/AppText';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { defineStyles } from '@/src/theme/defineStyles';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** Shown below the input while there is no `error`. */
  hint?: string;
  error?: string | null;
}

export function TextField({
  label,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const hasError = Boolean(error);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        style={[hasError && styles.invalid, style]}
        {...inputProps}
      />
      {hasError && (
        <AppText role="alert" variant="captionStrong" color="textError">
          {error}
        </AppText>
      )}
      {!hasError && hint !== undefined && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  field: { gap: spacing.sm },
  invalid: { borderColor: colors.textError },
}));
