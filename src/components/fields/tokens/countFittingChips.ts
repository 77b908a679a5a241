import { spacing, TOUCH_TARGET_SIZE } from '../../../theme';

export const CHIP_GAP = 6;

/** The advance of the chips' monospace font at a font scale of 1. */
const MONO_CHARACTER_WIDTH = 7.2;
/** The average advance of the caption's proportional font. */
const CAPTION_CHARACTER_WIDTH = 5.6;

interface ChipLine {
  caption: string;
  pickerLabel: string;
  width: number;
  fontScale: number;
}

/** Returns how many leading `labels` fit between the caption and the picker's chip: at least 1, which may be truncated. */
export function countFittingChips(
  labels: readonly string[],
  { caption, pickerLabel, width, fontScale }: ChipLine,
): number {
  const getChipWidth = (label: string): number =>
    CHIP_GAP +
    Math.max(
      label.length * MONO_CHARACTER_WIDTH * fontScale + 2 * spacing.sm,
      TOUCH_TARGET_SIZE,
    );
  let usedWidth =
    caption.length * CAPTION_CHARACTER_WIDTH * fontScale +
    getChipWidth(pickerLabel);
  for (const [index, label] of labels.entries()) {
    usedWidth += getChipWidth(label);
    if (usedWidth > width) {
      return Math.max(index, 1);
    }
  }
  return labels.length;
}
