import { z } from 'zod';
import { createPersistedState, type PersistedState } from './persistedState';
import type { RecordStore } from './recordStore';

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  webhookEnabled: z.boolean().default(false),
  webhookPort: z.int().default(8787),
  maxRunsKept: z.int().default(500),
  dailyAiCallLimit: z.int().default(500),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsRepository = PersistedState<Settings>;

export function createSettingsRepository(
  records: RecordStore,
): SettingsRepository {
  return createPersistedState(
    records,
    'settings',
    settingsSchema,
    settingsSchema.parse({}),
  );
}
