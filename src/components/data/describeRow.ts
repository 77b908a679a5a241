import { t } from '../../i18n';
import { formatClockTime } from '../../i18n/formatTime';
import { formatValue } from '../../model/json';
import { formatLine } from '../../nodes/summaryText';
import { getCell } from '../../storage/tables/flatRows';
import type { DataRow } from '../../storage/tables/tableRecords';
import { isBlankValue } from '../../storage/tables/tableTotals';

const MAX_DETAIL_COUNT = 3;

interface RowDescription {
  title: string;
  /** The time, then the values other than the title and the amount. */
  subtitle: string;
  amount: string;
}

/** Chooses what a list shows of `row`. Its first text is the title. */
export function describeRow(
  row: DataRow,
  amountColumnName: string | undefined,
): RowDescription {
  const entries = Object.entries(row.values).filter(
    ([name, value]) => name !== amountColumnName && !isBlankValue(value),
  );
  const titleEntry = entries.find(([, value]) => typeof value === 'string');
  const details = entries
    .filter(entry => entry !== titleEntry)
    .slice(0, MAX_DETAIL_COUNT)
    .map(([name, value]) => formatLine(`${name} ${formatValue(value)}`));
  const amount =
    amountColumnName === undefined ? undefined : getCell(row, amountColumnName);
  const fallbackTitle = isBlankValue(amount) ? undefined : amountColumnName;
  return {
    title: titleEntry
      ? formatLine(formatValue(titleEntry[1]))
      : (details.shift() ?? fallbackTitle ?? t('data.row.empty')),
    subtitle: [formatClockTime(row.createdAt), ...details].join(' · '),
    amount: formatLine(formatValue(amount)),
  };
}
