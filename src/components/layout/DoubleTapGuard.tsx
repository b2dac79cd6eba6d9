import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent for a moment after mounting, so that the second tap of a double tap does not
 * press whatever has replaced the tapped control. Change its `key` whenever the controls change.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isActive) return null;
  // On Android, a transparent view without a gesture passes touches to the map's gestures under it.
  return (
    <GestureDetector gesture={Gesture.Tap()}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
