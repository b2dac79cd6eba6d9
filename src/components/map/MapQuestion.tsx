import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/src/components/text/AppText';
import { resolveTap, type MapTap, type TapOutcome } from '@/src/features/map/taps';
import { defineStyles } from '@/src/theme/defineStyles';
import { useTheme } from '@/src/theme/ThemeProvider';
import type { MapFills } from '@/src/types/map';

import type { CountryLabel } from './MapLabels';
import { WorldMap, type WorldMapHandle } from './WorldMap';

interface MapQuestionProps {
  targetId: string;
  /** The continent or region that the map opens on. */
  frame: string;
  /** `undefined` until the question is answered; `null` for "I don't know". */
  chosenId: string | null | undefined;
  onAnswer: (countryId: string) => void;
}

type Hint = Exclude<TapOutcome, { type: 'answer' }>;

const HINT_DURATION_MS = 2500;

function getLabels(targetId: string, chosenId: MapQuestionProps['chosenId']): CountryLabel[] {
  if (chosenId === undefined) return [];
  const targetLabel: CountryLabel = { countryId: targetId, icon: 'checkmark' };
  return chosenId === null || chosenId === targetId
    ? [targetLabel]
    : [targetLabel, { countryId: chosenId, icon: 'close' }];
}

/** The map of a "tap the country" question. It fills its parent; give each question its own `key`. */
export function MapQuestion({
  targetId,
  frame,
  chosenId,
  onAnswer,
}: MapQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const mapRef = useRef<WorldMapHandle>(null);
  const [hint, setHint] = useState<Hint | null>(null);
  const isAnswered = chosenId !== undefined;

  // Redrawing the map must not delay the rest of the feedback.
  const drawnChosenId = useDeferredValue(chosenId);
  const labels = useMemo(() => getLabels(targetId, drawnChosenId), [targetId, drawnChosenId]);
  const fills = useMemo((): MapFills => {
    const getFill = (id: string): string => (id === targetId ? colors.primary : colors.error);
    return Object.fromEntries(labels.map(({ countryId }) => [countryId, getFill(countryId)]));
  }, [labels, targetId, colors]);

  useEffect(() => {
    if (!hint) return;
    const timeout = setTimeout(() => setHint(null), HINT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [hint]);

  function respondToTap(tap: MapTap): void {
    if (isAnswered) return;
    const outcome = resolveTap(tap, targetId);
    if (outcome.type === 'answer') {
      onAnswer(outcome.countryId);
      return;
    }
    if (outcome.type === 'ambiguous') mapRef.current?.moveCamera(outcome.camera);
    setHint(outcome);
  }

  return (
    <View style={styles.container}>
      <WorldMap
        ref={mapRef}
        frame={frame}
        label={t('map.questionLabel', { frame })}
        fills={fills}
        labels={labels}
        focusIds={labels.map(({ countryId }) => countryId)}
        onTap={respondToTap}
      />
      {hint && !isAnswered && (
        <View role="alert" style={styles.hint}>
          <AppText variant="captionStrong" color="textOnInverse" align="center">
            {t(`map.hint.${hint.type}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  container: { flex: 1 },
  hint: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
}));
