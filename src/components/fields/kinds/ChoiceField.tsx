import { useRef, type ReactElement } from 'react';
import {
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { formatValue } from '../../../model/json';
import { spacing } from '../../../theme';
import { Chip, ChipRow, Field, SegmentedControl } from '../../shared';
import type { FieldKindProps } from '../fieldProps';

const MAX_SEGMENT_COUNT = 3;

export function ChoiceField({
  field,
  value,
  onChange,
  error,
}: FieldKindProps<'choice'>): ReactElement {
  const { label, hint, options, isSingleLine } = field;
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const chipCentersRef = useRef(new Map<string, number>());
  const isMotionReduced = useReducedMotion();

  function centerChip(optionValue: string, animated: boolean): void {
    const center = chipCentersRef.current.get(optionValue) ?? 0;
    scrollRef.current?.scrollTo({
      x: Math.max(0, center - width / 2),
      animated,
    });
  }

  function handleChipLayout(
    optionValue: string,
    layout: LayoutRectangle,
  ): void {
    chipCentersRef.current.set(optionValue, layout.x + layout.width / 2);
    if (optionValue === value && layout.x + layout.width > width - spacing.lg) {
      centerChip(optionValue, false);
    }
  }

  return (
    <Field label={label} hint={hint} error={error}>
      {options.length <= MAX_SEGMENT_COUNT ? (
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
              onLayout={event =>
                handleChipLayout(option.value, event.nativeEvent.layout)
              }
            >
              <Chip
                role="radio"
                label={option.label}
                isSelected={option.value === value}
                onPress={() => {
                  onChange(option.value);
                  centerChip(option.value, !isMotionReduced);
                }}
              />
            </View>
          ))}
        </ChipRow>
      )}
    </Field>
  );
}
