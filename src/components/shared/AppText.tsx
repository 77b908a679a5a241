import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography, useTheme, type TextVariant, type Tone } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'text' | 'onPrimary';
}

export function AppText({
  variant = 'body',
  tone = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[typography[variant], { color: colors[tone] }, style]}
    />
  );
}
