// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { Clock } from '../../platform/scheduling';
import type { RecordStore } from '../../storage/recordStore';

export interface TableRepository {
  load(): Promise<void>;
}

export function createTableRepository(
  _records: RecordStore,
  _clock: Clock,
): TableRepository {
  return { load: async () => undefined };
}
