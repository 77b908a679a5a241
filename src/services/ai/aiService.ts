// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { AiClient } from '../../api/ai/aiClient';
import type { Platform } from '../../platform/platform';
import type { RecordStore } from '../../storage/recordStore';
import type { SettingsRepository } from '../../storage/settingsRepository';

export interface AiService {
  client: AiClient;
  load(): Promise<void>;
}

export function createAiService(_dependencies: {
  platform: Platform;
  records: RecordStore;
  settings: SettingsRepository;
}): AiService {
  return { client: {}, load: async () => undefined };
}
