import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { Screen } from '@/src/components/layout/Screen';
import { Mascot } from '@/src/components/mascot/Mascot';
import { ProgressBar } from '@/src/components/stats/ProgressBar';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { useStyles } from './OnboardingScreen-styles';

const STEP_NAMES = ['goal', 'minutes', 'reminder'] as const;

export type StepName = (typeof STEP_NAMES)[number];

interface OnboardingStepProps {
  name: StepName;
  footer: ReactNode;
  /** Scrolls to `children` when their size changes, to reveal fields that have just appeared. */
  scrollsOnResize?: boolean;
  children: ReactNode;
}

export function OnboardingStep({
  name,
  footer,
  scrollsOnResize = false,
  children,
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isCompact, isShort, isTablet, isTwoColumn } = useScreenLayout();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const step = STEP_NAMES.indexOf(name) + 1;
  const total = STEP_NAMES.length;
  const phoneMascotWidth = isCompact ? 84 : 190;

  function revealFields({ nativeEvent }: LayoutChangeEvent): void {
    if (scrollsOnResize) {
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
    }
  }

  return (
    <Screen
      wide={isTwoColumn}
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          onBack={step > 1 ? navigation.goBack : undefined}
          right={<AppText variant="bodyStrong" aria-hidden>{`${step}/${total}`}</AppText>}
        >
          <ProgressBar
            progress={step / total}
            label={t('plan.onboarding.progress', { step, total })}
          />
        </ScreenHeader>
      }
      footer={footer}
    >
      <View
        style={
          isTwoColumn
            ? [styles.row, isTablet && styles.centeredRow]
            : isTablet && styles.tabletColumn
        }
      >
        <View style={[styles.introduction, isTwoColumn && styles.column]}>
          <Mascot
            width={isTablet ? 240 : phoneMascotWidth}
            mood={step === total ? 'happy' : 'idle'}
          />
          <AppText variant={isCompact ? 'heading' : 'title'} role="heading" align="center">
            {t(`plan.onboarding.${name}.title`)}
          </AppText>
          <AppText variant={isShort ? 'caption' : 'body'} color="textMuted" align="center">
            {t(`plan.onboarding.${name}.subtitle`)}
          </AppText>
        </View>
        <View style={isTwoColumn && styles.column} onLayout={revealFields}>
          {children}
        </View>
      </View>
    </Screen>
  );
}
