/**
 * For FlashList's `maintainVisibleContentPosition`. Its default follows the
 * visible items, which leaves a new first item above the viewport.
 */
export const KEEP_SCROLL_OFFSET = { disabled: true };
