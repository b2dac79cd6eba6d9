import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

interface AppModalProps {
  visible: boolean;
  /** Called on Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A transparent, edge-to-edge layer above the app. */
export function AppModal({ visible, onDismiss, children }: AppModalProps): ReactElement {
  return (
    <Modal
      visible={visible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onDismiss}>
        {children}
      </View>
    </Modal>
  );
}
