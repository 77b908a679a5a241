import { z } from 'zod';

export const runIndexSchema = z.object({
  /** Every number from `first` up to, but excluding, `next` is a stored run. */
  first: z.int(),
  next: z.int(),
  /** Stored runs below `first`, ascending: pruning passed them while unfinished. */
  retained: z.array(z.int()),
  unfinished: z.array(z.int()),
});

/** The sequence numbers in use. Its size does not depend on the run count. */
export type RunIndex = z.infer<typeof runIndexSchema>;

export const EMPTY_RUN_INDEX: RunIndex = {
  first: 0,
  next: 0,
  retained: [],
  unfinished: [],
};

export function getRunCount({ first, next, retained }: RunIndex): number {
  return next - first + retained.length;
}

/** Lists up to `maxCount` sequence numbers below `beforeNumber`, newest first. */
export function listSequenceNumbers(
  index: RunIndex,
  beforeNumber: number,
  maxCount: number,
): number[] {
  const newest = Math.min(beforeNumber, index.next) - 1;
  const rangeCount = Math.max(0, Math.min(maxCount, newest - index.first + 1));
  return [
    ...Array.from({ length: rangeCount }, (_, offset) => newest - offset),
    ...index.retained.filter(number => number < beforeNumber).reverse(),
  ].slice(0, maxCount);
}

/** Returns the finished runs older than the `maxRunCount` newest, and the index without them. */
export function pruneIndex(
  index: RunIndex,
  maxRunCount: number,
): { prunedNumbers: number[]; prunedIndex: RunIndex } {
  const excessCount = Math.max(0, getRunCount(index) - maxRunCount);
  const first = index.first + Math.max(0, excessCount - index.retained.length);
  const candidates = [
    ...index.retained,
    ...Array.from(
      { length: first - index.first },
      (_, offset) => index.first + offset,
    ),
  ];
  const unfinishedNumbers = new Set(index.unfinished);
  const isPruned = (number: number, position: number): boolean =>
    position < excessCount && !unfinishedNumbers.has(number);
  return {
    prunedNumbers: candidates.filter(isPruned),
    prunedIndex: {
      ...index,
      first,
      retained: candidates.filter(
        (number, position) => !isPruned(number, position),
      ),
    },
  };
}

/** Builds the index of the ascending `sequenceNumbers`. */
export function buildIndex(
  sequenceNumbers: number[],
  unfinished: number[],
): RunIndex {
  const storedNumbers = new Set(sequenceNumbers);
  const next = (sequenceNumbers.at(-1) ?? -1) + 1;
  let first = next;
  while (storedNumbers.has(first - 1)) {
    first--;
  }
  return {
    first,
    next,
    retained: sequenceNumbers.filter(number => number < first),
    unfinished,
  };
}
