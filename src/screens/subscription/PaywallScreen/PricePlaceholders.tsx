import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Icon } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useTheme } from '@/src/theme/ThemeProvider';

import { useStyles } from './PaywallScreen-styles';

export function PricesLoading(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card style={styles.placeholder}>
      <ActivityIndicator color={colors.textMuted} aria-hidden />
      <AppText color="textMuted">{t('subscription.loadingPrices')}</AppText>
    </Card>
  );
}

export function PricesUnavailable(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t('subscription.pricesUnavailable');
  useAnnouncement(message);

  return (
    <Card style={styles.placeholder}>
      <Icon name="cloud-offline" size={28} color="textMuted" />
      <AppText variant="cardTitle" role="alert" align="center">
        {message}
      </AppText>
      <AppText variant="caption" align="center">
        {t('subscription.pricesUnavailableHint')}
      </AppText>
    </Card>
  );
}
