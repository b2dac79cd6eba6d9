import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { defineStyles } from '@/src/theme/defineStyles';

export function ProBadge({ iconOnly = false }: { iconOnly?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible aria-label={t('common.pro')} style={styles.badge}>
      <Icon name="lock-closed" size={13} />
      {!iconOnly && (
        <AppText variant="label" color="textHeading">
          {t('common.pro')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));
