import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography, useTheme, type TextVariant, type Tone } from '../../theme';

interface AppTextProps extends TextProps {
  /** React Native's `Text` ignores this prop, unlike its `View`. */
  'aria-live'?: 'polite';
  variant?: TextVariant;
  tone?: Tone | 'text' | 'onPrimary';
}

export function AppText({
  variant = 'body',
  tone = 'text',
  style,
  'aria-live': liveRegion,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      accessibilityLiveRegion={liveRegion}
      style={[styles[variant], { color: colors[tone] }, style]}
    />
  );
}

const styles = StyleSheet.create(typography);
