import type { AxiosAdapter } from 'axios';

/** The first mode is the default. `real` passes every request on. */
export const FAKE_AI_MODES = ['real'] as const;
export type FakeAiMode = (typeof FAKE_AI_MODES)[number];

export interface FakeAiProviders {
  setMode(mode: FakeAiMode): void;
  /** Answers requests to the providers' hosts, and passes the rest to `next`. */
  wrapAdapter(next: AxiosAdapter): AxiosAdapter;
}

export function createFakeAiProviders(): FakeAiProviders {
  return { setMode: () => {}, wrapAdapter: next => next };
}
