import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/src/components/button/IconButton';
import { getMaxUnitsPerPoint, MIN_UNITS_PER_POINT } from '@/src/features/map/camera';
import { defineStyles } from '@/src/theme/defineStyles';
import { size, spacing } from '@/src/theme/tokens';
import type { Size } from '@/src/types/map';

import type { MapCameraState } from './useMapCamera';

interface MapControlsProps {
  cameraState: MapCameraState;
  viewport: Size;
}

export const CONTROLS_WIDTH = spacing.sm + size.touchTarget;

const ZOOM_STEP = 2;

export function MapControls({ cameraState, viewport }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, settledCamera, frameCamera, moveCamera } = cameraState;

  function zoomBy(factor: number): void {
    const current = camera.get();
    moveCamera({ ...current, unitsPerPoint: current.unitsPerPoint / factor });
  }

  return (
    <View style={styles.controls}>
      <IconButton
        filled
        style={styles.button}
        icon="add"
        label={t('map.zoomIn')}
        disabled={settledCamera.unitsPerPoint <= MIN_UNITS_PER_POINT}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
      <IconButton
        filled
        style={styles.button}
        icon="remove"
        label={t('map.zoomOut')}
        disabled={settledCamera.unitsPerPoint >= getMaxUnitsPerPoint(viewport)}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        filled
        style={styles.button}
        icon="scan"
        label={t('map.resetView')}
        onPress={() => moveCamera(frameCamera)}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  // On the right, the buttons would cover the Lesser Antilles, Mauritius and New Zealand.
  controls: { position: 'absolute', left: spacing.sm, bottom: spacing.sm, gap: spacing.xs },
  button: { borderColor: colors.mapBorder },
}));
