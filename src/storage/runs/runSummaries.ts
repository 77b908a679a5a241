import { isRunFinished, type RunSummary } from '../../model/run';
import type { RecordStore } from '../recordStore';
import { buildIndex, type RunIndex } from './runIndex';
import { getSummaryKey, SUMMARY_KEY_PREFIX, summarySchema } from './runRecords';

export function readSummaries(
  records: RecordStore,
  sequenceNumbers: number[],
): Promise<(RunSummary | null)[]> {
  return records.readRecords(sequenceNumbers.map(getSummaryKey), summarySchema);
}

/** Recomputes a corrupt index from the summaries. Slow. */
export async function rebuildIndex(records: RecordStore): Promise<RunIndex> {
  const suffixes = await records.listKeySuffixes(SUMMARY_KEY_PREFIX);
  const numbers = suffixes.map(Number).sort((first, second) => first - second);
  const summaries = await readSummaries(records, numbers);
  return buildIndex(
    numbers,
    numbers.filter(
      (_, position) =>
        !isRunFinished(summaries[position] ?? { status: 'failed' }),
    ),
  );
}
