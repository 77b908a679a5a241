import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PRESSED_OPACITY, spacing, useTheme } from '../../theme';
import { AppText } from '../shared/AppText';
import { CURVE_HEIGHT, TabIndicator } from './TabIndicator';

const ICON_SIZE = 21;

/** The navigator's `tabBar`. Each screen sets the `title` and `tabBarIcon` options. */
export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** Adapts a lucide icon to the `tabBarIcon` option. */
export function createTabIcon(
  Icon: LucideIcon,
): (props: { color: string; size: number }) => ReactElement {
  return ({ color, size }) => <Icon color={color} size={size} />;
}

function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const tabs = state.routes.map(route => ({
    route,
    options: descriptors[route.key]?.options,
  }));
  const tabWidth = (frame.width - insets.left - insets.right) / tabs.length;

  return (
    <View
      style={[
        styles.container,
        { marginLeft: insets.left, marginRight: insets.right },
      ]}
    >
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            paddingBottom: insets.bottom,
            backgroundColor: colors.bar,
            borderColor: colors.border,
          },
        ]}
      >
        {tabs.map(({ route, options }, index) => {
          const isActive = index === state.index;
          const label = options?.title ?? route.name;
          function selectTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isActive && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          }
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={selectTab}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <View style={styles.icon}>
                {!isActive &&
                  options?.tabBarIcon?.({
                    focused: false,
                    color: colors.muted,
                    size: ICON_SIZE,
                  })}
              </View>
              <AppText
                variant="caps"
                tone={isActive ? 'primary' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      <TabIndicator activeIndex={state.index} tabWidth={tabWidth}>
        {tabs[state.index]?.options?.tabBarIcon?.({
          focused: true,
          color: colors.onPrimary,
          size: ICON_SIZE,
        })}
      </TabIndicator>
    </View>
  );
}

const styles = StyleSheet.create({
  // The curve overlaps the screen above, which keeps receiving its touches.
  container: {
    marginTop: -CURVE_HEIGHT,
    paddingTop: CURVE_HEIGHT,
    pointerEvents: 'box-none',
  },
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  icon: { height: ICON_SIZE },
  label: { fontSize: 10 },
  pressed: { opacity: PRESSED_OPACITY },
});
