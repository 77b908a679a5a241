import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Button } from '../shared';
import type { ButtonProps } from '../shared/Button';

/** A suggested action that floats above the toolbar. */
export function NextActionButton(
  props: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>,
): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surface, boxShadow: shadows.floating },
      ]}
    >
      <Button {...props} variant="outline" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.control },
});
