import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface OverlayLayerProps {
  /** False while the layer is covered or closing: it then takes no touch and is hidden from screen readers. */
  isActive: boolean;
  /** Makes the layer invisible while it keeps its layout and scroll offsets. */
  isHidden?: boolean;
  children: ReactNode;
}

/** One full-screen level in the stack of the app, its sheets and its dialogs. */
export function OverlayLayer({
  isActive,
  isHidden = false,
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
        isHidden && styles.hidden,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  hidden: { opacity: 0, zIndex: -1 },
  inactive: { pointerEvents: 'none' },
});
