import { RE2JS } from 're2js';
import { AppError } from '../../model/appError';
import { replaceTokens } from '../../model/template';
import { formatLine } from '../summaryText';

let lastRegex: {
  pattern: string;
  isCaseSensitive: boolean;
  regex: RE2JS;
} | null = null;

/** RE2 matches in linear time. The last pattern is kept, since a filter repeats it per row. */
export function compileRegex(pattern: string, isCaseSensitive: boolean): RE2JS {
  if (
    lastRegex?.pattern !== pattern ||
    lastRegex.isCaseSensitive !== isCaseSensitive
  ) {
    try {
      lastRegex = {
        pattern,
        isCaseSensitive,
        regex: RE2JS.compile(
          pattern,
          isCaseSensitive ? 0 : RE2JS.CASE_INSENSITIVE,
        ),
      };
    } catch {
      throw new AppError('logic.invalidRegex', {
        pattern: formatLine(pattern),
      });
    }
  }
  return lastRegex.regex;
}

/** Tells whether `template` is a supported pattern once its tokens are resolved. */
export function isValidRegexTemplate(template: string): boolean {
  try {
    compileRegex(
      replaceTokens(template, () => '1'),
      true,
    );
    return true;
  } catch {
    return false;
  }
}

/** Returns a pattern that matches `text` literally. */
export function escapeRegex(text: string): string {
  return RE2JS.quote(text);
}
