import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/src/theme/defineStyles';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: 'primary' | 'accent' | 'muted';
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.tile, styles[tone]]}>
      <Icon name={icon} size={24} color={tone === 'muted' ? 'textMuted' : 'textOnFill'} />
    </View>
  );
}

const useStyles = defineStyles(({ colors, radius, size }) => ({
  tile: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
  muted: { backgroundColor: colors.background },
}));
