import { useRef, type ReactElement } from 'react';
import {
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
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
