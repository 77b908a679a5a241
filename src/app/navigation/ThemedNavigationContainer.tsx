import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { SheetHost } from '../../components/shared/sheet/SheetHost';
import { useTheme } from '../../theme';

interface ThemedNavigationContainerProps<ParamList extends object> {
  ref?: Ref<NavigationContainerRef<ParamList>>;
  onReady?: () => void;
  children: ReactNode;
}

/** Hosts the sheets, so a provider that their content needs must be above this component. */
export function ThemedNavigationContainer<ParamList extends object>({
  ref,
  onReady,
  children,
}: ThemedNavigationContainerProps<ParamList>): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo<NavigationTheme>(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.bar,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer ref={ref} theme={navigationTheme} onReady={onReady}>
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
