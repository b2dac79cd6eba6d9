import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import type { IconName } from '@/src/components/icon/Icon';
import { useTheme } from '@/src/theme/ThemeProvider';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control; the `Switch` in it only displays the value. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      right={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={value}
            trackColor={{ false: colors.switchTrack, true: colors.primary }}
            ios_backgroundColor={colors.switchTrack}
            thumbColor={colors.switchThumb}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
});
