/** Android displays less, and rejects a notification that exceeds its 1 MB transaction limit. */
const MAX_TEXT_LENGTH = 4000;

function truncateText(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) {
    return text;
  }
  const prefix = text.slice(0, MAX_TEXT_LENGTH);
  // Drops the first half of a split surrogate pair.
  return `${prefix.replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** notify-kit renders every text as HTML. Returns the HTML that displays `text` literally. */
export function toNotificationHtml(text: string): string {
  return truncateText(text)
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/^ +| {2,}/gm, spaces => '&nbsp;'.repeat(spaces.length))
    .replace(/\r\n?|\n/g, '<br>');
}
