import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { typography, type TextVariant } from '../../theme';

interface FirstLineIconProps {
  icon: LucideIcon;
  size: number;
  color: string;
  /** The variant of the text beside the icon. */
  textVariant: TextVariant;
}

/** An icon that is centered on the first line of the text beside it, at any font scale. */
export function FirstLineIcon({
  icon: Icon,
  textVariant,
  ...iconProps
}: FirstLineIconProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const height = typography[textVariant].lineHeight * fontScale;

  return (
    <View style={[styles.line, { height }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
