export const TINT_OPACITY = 0.12;
const TINT_BORDER_OPACITY = 0.33;

interface Tint {
  backgroundColor: string;
  borderColor: string;
}

/** Appends an alpha channel to a `#RRGGBB` color; `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Returns the translucent fill and border behind text or an icon of `color`. */
export function getTint(color: string): Tint {
  return {
    backgroundColor: applyOpacity(color, TINT_OPACITY),
    borderColor: applyOpacity(color, TINT_BORDER_OPACITY),
  };
}
