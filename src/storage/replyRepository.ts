// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { Clock } from '../platform/scheduling';
import type { RecordStore } from '../storage/recordStore';

export interface ReplyRepository {
  load(): Promise<void>;
}

export function createReplyRepository(
  _records: RecordStore,
  _clock: Clock,
): ReplyRepository {
  return { load: async () => undefined };
}
