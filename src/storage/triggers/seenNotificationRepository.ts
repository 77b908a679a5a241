import { z } from 'zod';
import type { RecordStore } from '../recordStore';

export const MAX_SEEN_NOTIFICATION_COUNT = 200;

const seenNotificationSchema = z.object({
  keyFingerprint: z.string(),
  textFingerprint: z.string(),
  contentTimestampMs: z.number(),
  /** When the post that last started a run was posted. */
  runPostedAtMs: z.number(),
});

/** The latest post under one notification key that matched a workflow's filters. */
export type SeenNotification = z.infer<typeof seenNotificationSchema>;

/** Calls for one workflow must not overlap. */
export interface SeenNotificationRepository {
  findEntry(
    workflowId: string,
    keyFingerprint: string,
  ): Promise<SeenNotification | undefined>;
  /** Replaces the entry of the same key, and evicts the oldest past the limit. */
  putEntry(workflowId: string, seen: SeenNotification): Promise<void>;
  deleteEntries(workflowId: string): Promise<void>;
  clearCache(): void;
}

function getRecordKey(workflowId: string): string {
  return `seenNotifications:${workflowId}`;
}

/** Keeps one record per workflow, read on its first notification. */
export function createSeenNotificationRepository(
  records: RecordStore,
): SeenNotificationRepository {
  const listsByWorkflowId = new Map<string, SeenNotification[]>();

  async function listEntries(workflowId: string): Promise<SeenNotification[]> {
    const list =
      listsByWorkflowId.get(workflowId) ??
      (await records.readRecord(
        getRecordKey(workflowId),
        z.array(seenNotificationSchema),
      )) ??
      [];
    listsByWorkflowId.set(workflowId, list);
    return list;
  }

  return {
    findEntry: async (workflowId, keyFingerprint) =>
      (await listEntries(workflowId)).find(
        seen => seen.keyFingerprint === keyFingerprint,
      ),
    async putEntry(workflowId, seen) {
      const others = (await listEntries(workflowId)).filter(
        ({ keyFingerprint }) => keyFingerprint !== seen.keyFingerprint,
      );
      const list = [...others, seen].slice(-MAX_SEEN_NOTIFICATION_COUNT);
      await records.writeRecord(getRecordKey(workflowId), list);
      listsByWorkflowId.set(workflowId, list);
    },
    async deleteEntries(workflowId) {
      await records.removeRecords([getRecordKey(workflowId)]);
      listsByWorkflowId.delete(workflowId);
    },
    clearCache: () => listsByWorkflowId.clear(),
  };
}
