import { format } from 'date-fns/format';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { AI_PROVIDERS, type AiProvider } from '../../model/aiProvider';
import { AppError } from '../../model/appError';
import type { Clock } from '../../platform/scheduling';
import { createPersistedState } from '../persistedState';
import type { RecordStore } from '../recordStore';

const usageLogSchema = z.array(
  z.object({
    /** The local date, as `yyyy-MM-dd`. */
    day: z.string(),
    provider: z.enum(AI_PROVIDERS),
    callCount: z.number(),
    tokenCount: z.number(),
  }),
);

/** One entry per provider and day, from the start of the current month. */
export type UsageLog = z.infer<typeof usageLogSchema>;

interface UsageTotals {
  callCount: number;
  tokenCount: number;
}

interface UsageRepository {
  state: StoreApi<UsageLog>;
  load(): Promise<void>;
  /** Counts one call before it is made, or rejects once both providers together have made `dailyLimit` today. */
  reserveCall(provider: AiProvider, dailyLimit: number): Promise<void>;
  addTokens(provider: AiProvider, tokenCount: number): Promise<void>;
}

/** Returns the prefix that `day` has in each entry of the local day or month. */
function getPeriodPrefix(period: 'day' | 'month', nowMs: number): string {
  return format(nowMs, period === 'day' ? 'yyyy-MM-dd' : 'yyyy-MM');
}

/** Sums the current day or month, for `provider` or else for both. */
export function sumUsage(
  log: UsageLog,
  period: 'day' | 'month',
  nowMs: number,
  provider?: AiProvider,
): UsageTotals {
  const prefix = getPeriodPrefix(period, nowMs);
  const totals = { callCount: 0, tokenCount: 0 };
  for (const entry of log) {
    if (
      entry.day.startsWith(prefix) &&
      (provider === undefined || entry.provider === provider)
    ) {
      totals.callCount += entry.callCount;
      totals.tokenCount += entry.tokenCount;
    }
  }
  return totals;
}

function addUsage(
  log: UsageLog,
  nowMs: number,
  provider: AiProvider,
  { callCount, tokenCount }: UsageTotals,
): UsageLog {
  const day = getPeriodPrefix('day', nowMs);
  const month = getPeriodPrefix('month', nowMs);
  const totals = sumUsage(log, 'day', nowMs, provider);
  return [
    ...log.filter(
      entry =>
        entry.day >= month &&
        (entry.day !== day || entry.provider !== provider),
    ),
    {
      day,
      provider,
      callCount: totals.callCount + callCount,
      tokenCount: totals.tokenCount + tokenCount,
    },
  ];
}

export function createUsageRepository(
  records: RecordStore,
  clock: Clock,
): UsageRepository {
  const { state, load, update } = createPersistedState(
    records,
    'ai-usage',
    usageLogSchema,
    [],
  );
  return {
    state,
    load,
    reserveCall: (provider, dailyLimit) =>
      update(log => {
        const nowMs = clock.now();
        if (sumUsage(log, 'day', nowMs).callCount >= dailyLimit) {
          throw new AppError(
            'ai.dailyLimit',
            { limit: dailyLimit },
            { kind: 'settings' },
          );
        }
        return addUsage(log, nowMs, provider, { callCount: 1, tokenCount: 0 });
      }),
    addTokens: (provider, tokenCount) =>
      update(log =>
        addUsage(log, clock.now(), provider, { callCount: 0, tokenCount }),
      ),
  };
}
