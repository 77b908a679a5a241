// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { SummaryContext } from '../nodes/definition';

const CONTEXT: SummaryContext = {
  getAppLabel: packageName => packageName,
  nowMs: 0,
};

/** The result keeps its identity until an app label changes. */
export function useSummaryContext(): SummaryContext {
  return CONTEXT;
}
