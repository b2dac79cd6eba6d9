import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Icon } from '@/src/components/icon/Icon';
import { Mascot } from '@/src/components/mascot/Mascot';
import { AppText } from '@/src/components/text/AppText';
import { getCountry } from '@/src/data/countries';
import { getNameInSentence } from '@/src/features/atlas/names';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Destination } from '@/src/types/destination';

import { useStyles } from './PaywallScreen-styles';

const BENEFITS = [
  { icon: 'flag', textKey: 'subscription.benefit.modes' },
  { icon: 'infinite', textKey: 'subscription.benefit.coaching' },
  { icon: 'book', textKey: 'subscription.benefit.atlas' },
] as const;

export function ProSummary({ destination }: { destination?: Destination }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isTablet } = useScreenLayout();

  return (
    <>
      <View style={styles.introduction}>
        {!isCompact && <Mascot mood="happy" width={isTablet ? 200 : 120} />}
        <AppText variant="title" role="heading" align="center">
          {t('subscription.title')}
        </AppText>
        <AppText color="textMuted" align="center">
          {getReasonText(destination, t)}
        </AppText>
      </View>
      <Card>
        {BENEFITS.map(({ icon, textKey }) => (
          <View key={textKey} style={styles.iconRow}>
            <Icon name={icon} size={20} color="textSuccess" />
            <AppText variant="bodyStrong" style={styles.iconRowText}>
              {t(textKey)}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

function getReasonText(destination: Destination | undefined, t: TFunction): string {
  switch (destination?.type) {
    case 'atlasEntry': {
      const country = getNameInSentence(getCountry(destination.countryId));
      return t('subscription.reason.atlasEntry', { country });
    }
    case 'sessionSetup':
      return getModeReasonText(destination.mode, t);
    case 'session': {
      const { request } = destination;
      return getModeReasonText(request.mode === 'class' ? request.quiz.mode : request.mode, t);
    }
    default:
      return t('subscription.reason.general');
  }
}

function getModeReasonText(mode: string, t: TFunction): string {
  const hasReason = mode === 'coaching' || mode === 'flag' || mode === 'map' || mode === 'timed';
  return hasReason ? t(`subscription.reason.${mode}`) : t('subscription.reason.general');
}
