import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/button/IconButton';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { size, spacing } from '@/src/theme/tokens';

/** The header does not scroll away, so it must leave room for the content. */
const MAX_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  /** Shows a back chevron. */
  onBack?: () => void;
  /** Shows a close cross. */
  onClose?: () => void;
  title?: string;
  subtitle?: string;
  /** Fills the middle in place of a title, such as a progress bar. */
  children?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({
  onBack,
  onClose,
  title,
  subtitle,
  children,
  right,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useScreenLayout();

  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack}
          style={styles.button}
        />
      )}
      {onClose && (
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          style={styles.button}
        />
      )}
      <View style={styles.middle}>
        {title !== undefined && (
          <AppText
            variant={isShort ? 'cardTitle' : 'heading'}
            role="heading"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // Aligns the icon, rather than its larger touch target, with the screen margin.
  button: { marginStart: -spacing.md, marginEnd: -spacing.sm },
  middle: { flex: 1 },
});
