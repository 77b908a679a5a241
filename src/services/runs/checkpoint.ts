import { z } from 'zod';
import {
  checkpointSchema,
  type Checkpoint,
  type RunProgress,
} from '../../engine/runProgress';
import type { JsonValue } from '../../model/json';
import type { Run } from '../../model/run';
import type { RunRepository } from '../../storage/runs/runRepository';

/** A value whose JSON is longer than this goes into the record of large values. */
const MAX_INLINE_LENGTH = 16_000;

const storedCheckpointSchema = checkpointSchema.extend({
  hasLargeValues: z.boolean().default(false),
});

/**
 * Returns a function that stores a run with its checkpoint. Large values are
 * written only when one of them has changed, not around every later effect.
 */
export function createCheckpointWriter(
  repository: RunRepository,
  progress: RunProgress,
): (run: Run) => Promise<void> {
  let storedLargeValues = new Map<string, JsonValue>();

  return async run => {
    const { traversal, values } = progress.getCheckpoint();
    const isStored = ([key, value]: [string, JsonValue]): boolean =>
      storedLargeValues.get(key) === value;
    const largeEntries = values.filter(
      entry =>
        isStored(entry) || JSON.stringify(entry[1]).length > MAX_INLINE_LENGTH,
    );
    const largeValues = new Map(largeEntries);
    await repository.updateRun(run, {
      checkpoint: {
        traversal,
        values: values.filter(([key]) => !largeValues.has(key)),
        hasLargeValues: largeValues.size > 0,
      },
      largeValues: largeEntries.every(isStored) ? undefined : largeEntries,
    });
    storedLargeValues = largeValues;
  };
}

/** Resolves to `null` when the checkpoint is absent, or a part of it is corrupt. */
export async function readCheckpoint(
  repository: RunRepository,
  runId: string,
): Promise<Checkpoint | null> {
  const checkpoint = await repository.readResumeRecord(
    runId,
    'checkpoint',
    storedCheckpointSchema,
  );
  if (!checkpoint?.hasLargeValues) {
    return checkpoint;
  }
  const largeEntries = await repository.readResumeRecord(
    runId,
    'largeValues',
    checkpointSchema.shape.values,
  );
  // A variable that has become small is in both records, and the later entry wins.
  return (
    largeEntries && {
      traversal: checkpoint.traversal,
      values: [...largeEntries, ...checkpoint.values],
    }
  );
}
