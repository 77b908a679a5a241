import { replaceTokens } from '../model/template';
import { truncateText } from '../model/text';

const MAX_SUMMARY_LENGTH = 120;

/** Collapses `text` to one short line. */
export function formatLine(text: string): string {
  return truncateText(text, MAX_SUMMARY_LENGTH).replace(/\s+/g, ' ').trim();
}

/** Formats `template` for a card: `{{Amount.value}}` reads "Amount", `{{Alert.text}}` "Alert text". */
export function formatTemplateSummary(template: string): string {
  return formatLine(
    replaceTokens(template, ({ name, path }) => {
      const lastKey = path.at(-1);
      return lastKey === undefined ||
        lastKey === 'value' ||
        /^\d+$/.test(lastKey)
        ? name
        : `${name} ${lastKey}`;
    }),
  );
}
