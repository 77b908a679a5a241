import { StyleSheet } from 'react-native';
import { memoizeByIdentity } from '../../model/memoize';
import { useTheme } from '../../theme';
import type { Theme } from '../../theme/themes';

/** Returns a hook for a style sheet that is created once per theme, instead of once per card. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(getStyles: (theme: Theme) => Styles): () => Styles {
  const getStyleSheet = memoizeByIdentity((theme: Theme) =>
    StyleSheet.create(getStyles(theme)),
  );
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
