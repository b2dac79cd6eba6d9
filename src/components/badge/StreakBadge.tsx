import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { defineStyles } from '@/src/theme/defineStyles';

export function StreakBadge({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible role="img" aria-label={t('common.streak', { count })} style={styles.badge}>
      <Icon name="flame" size={18} color="textOnFill" />
      <AppText variant="button" color="textOnFill">
        {count}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
