import { createContext, useContext, type ReactElement } from 'react';
import { Text } from 'react-native';
import { applyOpacity, getTint, useTheme, type Tone } from '../../theme';

const BACKGROUND_ONLY_OPACITY = 0.25;

/** True while the enclosing `TextField`'s input draws the text itself. */
export const IsInputTextVisibleContext = createContext(false);

interface HighlightProps {
  tone: Tone;
  isUnderlined?: boolean;
  children: string;
}

/** A colored part of a `TextField`'s text. While the field has the focus, only its background is colored. */
export function Highlight({
  tone,
  isUnderlined = false,
  children,
}: HighlightProps): ReactElement {
  const color = useTheme().colors[tone];
  const style = useContext(IsInputTextVisibleContext)
    ? { backgroundColor: applyOpacity(color, BACKGROUND_ONLY_OPACITY) }
    : ({
        color,
        backgroundColor: getTint(color).backgroundColor,
        textDecorationLine: isUnderlined ? 'underline' : 'none',
      } as const);

  return <Text style={style}>{children}</Text>;
}
