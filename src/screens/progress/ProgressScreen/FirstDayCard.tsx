import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/button/Button';
import { Card } from '@/src/components/card/Card';
import { Mascot } from '@/src/components/mascot/Mascot';
import { AppText } from '@/src/components/text/AppText';
import { useHasAccess } from '@/src/hooks/useAccess';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Destination } from '@/src/types/destination';

import { useStyles } from './ProgressScreen-styles';

const COACHING: Destination = { type: 'session', request: { mode: 'coaching' } };
const CAPITAL_SETUP: Destination = { type: 'sessionSetup', mode: 'capital' };

export function FirstDayCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet, isLargeText } = useScreenLayout();
  const openDestination = useOpenDestination();
  const hasAccess = useHasAccess();
  // After Reset progress, the free coaching session can already be used up.
  const destination = hasAccess(COACHING) ? COACHING : CAPITAL_SETUP;

  return (
    <Card style={styles.columnCard}>
      <View style={[styles.row, styles.introduction]}>
        {!isLargeText && <Mascot mood="happy" width={isTablet ? 150 : 72} />}
        <View style={styles.rowFill}>
          <AppText variant="cardTitle" role="heading">
            {t('progress.firstDay.title')}
          </AppText>
          <AppText color="textMuted">{t('progress.firstDay.message')}</AppText>
        </View>
      </View>
      <Button label={t('progress.firstDay.start')} onPress={() => openDestination(destination)} />
    </Card>
  );
}
