import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface OverlayLayerProps {
  /** False while the layer is covered or closing: it then takes no touch and is hidden from screen readers. */
  isActive: boolean;
  children: ReactNode;
}

/** One full-screen level in the stack of the app, its sheets and its dialogs. */
export function OverlayLayer({
  isActive,
  children,
}: OverlayLayerProps): ReactElement {
  return (
    <View
      aria-hidden={!isActive}
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        !isActive && styles.inactive,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  inactive: { pointerEvents: 'none' },
});
