import { add } from 'date-fns/add';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DevClock } from '@/dev/createDevClock';
import { Chip } from '@/src/components/selection/Chip';
import { AppText } from '@/src/components/text/AppText';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { spacing } from '@/src/theme/tokens';

const CLOCK_STEPS = [
  { label: '+10 minutes', duration: { minutes: 10 } },
  { label: '+1 day', duration: { days: 1 } },
  { label: '+1 week', duration: { weeks: 1 } },
  { label: '+1 month', duration: { months: 1 } },
];

interface ClockSectionProps {
  clock: DevClock;
  onChange: () => void;
}

export function ClockSection({ clock, onChange }: ClockSectionProps): ReactElement {
  function moveClock(now: Date): void {
    clock.setNow(now);
    onChange();
  }

  return (
    <View>
      <SectionLabel>Clock</SectionLabel>
      <AppText>{clock.getNow().toLocaleString()}</AppText>
      <View style={styles.chips}>
        {CLOCK_STEPS.map(({ label, duration }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => moveClock(add(clock.getNow(), duration))}
          />
        ))}
        <Chip label="Reset clock" onPress={() => moveClock(new Date())} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
