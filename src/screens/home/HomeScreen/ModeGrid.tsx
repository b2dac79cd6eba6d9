import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProBadge } from '@/src/components/badge/ProBadge';
import { Card } from '@/src/components/card/Card';
import type { IconName } from '@/src/components/icon/Icon';
import { IconTile } from '@/src/components/icon/IconTile';
import { AppText } from '@/src/components/text/AppText';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { useHasAccess } from '@/src/hooks/useAccess';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { SetupMode } from '@/src/types/quiz';

import { useStyles } from './HomeScreen-styles';

const MODES: { mode: SetupMode; icon: IconName }[] = [
  { mode: 'capital', icon: 'business' },
  { mode: 'flag', icon: 'flag' },
  { mode: 'map', icon: 'map' },
  { mode: 'timed', icon: 'timer' },
];

export function ModeGrid(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isLargeText, isTablet } = useScreenLayout();
  const openDestination = useOpenDestination();
  const hasAccess = useHasAccess();

  return (
    <>
      <SectionLabel>{t('home.practice')}</SectionLabel>
      <View style={styles.modeGrid}>
        {MODES.map(({ mode, icon }) => (
          <Card
            key={mode}
            onPress={() => openDestination({ type: 'sessionSetup', mode })}
            style={[styles.modeCard, isLargeText && !isTablet && styles.fullWidthModeCard]}
          >
            <IconTile icon={icon} />
            <AppText variant="cardTitle" style={styles.modeTitle}>
              {t(`mode.${mode}`)}
            </AppText>
            <AppText variant="caption">{t(`home.modeHint.${mode}`)}</AppText>
            {!hasAccess({ type: 'sessionSetup', mode }) && (
              <View style={styles.modeBadge}>
                <ProBadge iconOnly={isCompact} />
              </View>
            )}
          </Card>
        ))}
      </View>
    </>
  );
}
