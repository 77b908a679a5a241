import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  PRESSED_OPACITY,
  radii,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../theme';
import { AppText } from '../shared';

/** The grid overhangs by this much on each side, which gives seven columns 48 dp at a width of 360. */
const CELL_PADDING = 4;
/** Keeps two characters inside a cell. */
const MAX_FONT_SCALE = 1.5;

interface ChoiceGridProps<Value extends number> {
  'aria-label': string;
  /** `radio` for one choice, `checkbox` for several. */
  cellRole: 'radio' | 'checkbox';
  columnCount: number;
  values: readonly Value[];
  selectedValues: readonly number[];
  getLabel(value: Value): string;
  getAccessibleName(value: Value): string;
  onPress(value: Value): void;
}

interface ChoiceCellProps {
  label: string;
  'aria-label': string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  columnCount: number;
  onPress(): void;
}

function ChoiceCell({
  label,
  isSelected,
  columnCount,
  onPress,
  ...accessibilityProps
}: ChoiceCellProps): ReactNode {
  const { colors } = useTheme();
  // Rounded down, so that rounding errors cannot wrap a row early.
  const widthPercent = Math.floor(1_000_000 / columnCount) / 10_000;
  return (
    <Pressable
      {...accessibilityProps}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.target, { width: `${widthPercent}%` }]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.cell,
            isSelected
              ? { backgroundColor: colors.primary, borderColor: colors.primary }
              : { backgroundColor: colors.input, borderColor: colors.border },
            pressed && styles.pressed,
          ]}
        >
          <AppText
            variant="label"
            tone={isSelected ? 'onPrimary' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

/** Equal cells for short choices, such as hours or weekdays. */
export function ChoiceGrid<Value extends number>({
  'aria-label': accessibleName,
  cellRole,
  columnCount,
  values,
  selectedValues,
  getLabel,
  getAccessibleName,
  onPress,
}: ChoiceGridProps<Value>): ReactNode {
  return (
    <View
      role={cellRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={accessibleName}
      style={styles.grid}
    >
      {values.map(value => (
        <ChoiceCell
          key={value}
          role={cellRole}
          aria-label={getAccessibleName(value)}
          label={getLabel(value)}
          isSelected={selectedValues.includes(value)}
          columnCount={columnCount}
          onPress={() => onPress(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  target: {
    minHeight: TOUCH_TARGET_SIZE + CELL_PADDING,
    padding: CELL_PADDING,
  },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
