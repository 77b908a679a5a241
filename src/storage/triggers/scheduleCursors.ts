import { z } from 'zod';
import { createPersistedState, type PersistedState } from '../persistedState';
import type { RecordStore } from '../recordStore';

const cursorSchema = z.object({
  workflowId: z.string(),
  /** The time and days that the cursor belongs to; an edit of either replaces it. */
  scheduleKey: z.string(),
  /** Occurrences up to this instant are handled, or precede the schedule. */
  handledUntilMs: z.number(),
  /** The occurrence that ran last. A clock or zone change cannot repeat it. */
  lastOccurrenceId: z.string().nullable(),
});

/** How far the schedule of one enabled workflow has been handled. */
export type ScheduleCursor = z.infer<typeof cursorSchema>;

export function createScheduleCursors(
  records: RecordStore,
): PersistedState<ScheduleCursor[]> {
  return createPersistedState(
    records,
    'scheduleCursors',
    z.array(cursorSchema),
    [],
  );
}
