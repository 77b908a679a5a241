import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme';

interface ScreenProps {
  /** A `ScreenHeader`, which extends under the status bar. */
  header?: ReactNode;
  /** Extends the content under the system's navigation bar; it must then apply that inset itself. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** The root of every screen: background and safe areas. */
export function Screen({
  header,
  isFullBleed = false,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingTop = header ? 0 : insets.top;
  const paddingBottom = isAboveTabBar || isFullBleed ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop,
          paddingBottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
