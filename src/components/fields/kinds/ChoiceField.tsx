import { useRef, type ReactElement } from 'react';
import {
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { formatValue } from '../../../model/json';
import type { ChoiceOption } from '../../../nodes/fields';
import { spacing } from '../../../theme';
import { Chip, ChipRow, Field, SegmentedControl } from '../../shared';
import type { FieldKindProps } from '../fieldProps';

const MAX_SEGMENT_COUNT = 3;
/** The average advance of a segment's font at a font scale of 1. */
const CHARACTER_WIDTH = 8;

function canUseSegments(
  options: readonly ChoiceOption[],
  windowWidth: number,
  fontScale: number,
): boolean {
  const maxLabelWidth =
    (windowWidth - 2 * spacing.lg) / options.length - spacing.md;
  return (
    options.length <= MAX_SEGMENT_COUNT &&
    options.every(
      ({ label }) =>
        label.length * CHARACTER_WIDTH * fontScale <= maxLabelWidth,
    )
  );
}

/** Segments if each label fits one on a single line, and chips otherwise. */
export function ChoiceField({
  field,
  value,
  onChange,
  error,
}: FieldKindProps<'choice'>): ReactElement {
  const { label, hint, options, isSingleLine } = field;
  const { width, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.x + layout.width > width - spacing.lg) {
      scrollRef.current?.scrollTo({
        x: layout.x + (layout.width - width) / 2,
        animated: false,
      });
    }
  }

  return (
    <Field label={label} hint={hint} error={error}>
      {canUseSegments(options, width, fontScale) ? (
        <SegmentedControl
          label={label}
          options={options}
          value={formatValue(value)}
          onValueChange={onChange}
        />
      ) : (
        <ChipRow
          role="radiogroup"
          aria-label={label}
          isScrollable={isSingleLine}
          scrollRef={scrollRef}
        >
          {options.map(option => (
            <View
              key={option.value}
              onLayout={event => option.value === value && revealChip(event)}
            >
              <Chip
                role="radio"
                label={option.label}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
              />
            </View>
          ))}
        </ChipRow>
      )}
    </Field>
  );
}
