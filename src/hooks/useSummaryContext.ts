import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { SummaryContext } from '../nodes/definition';
import { useServices } from './useServices';

/** The result keeps its identity until an app label changes; `nowMs` is read on access. */
export function useSummaryContext(): SummaryContext {
  const { installedApps, platform } = useServices();
  const labels = useStore(installedApps.state, state => state.labels);
  return useMemo(
    () => ({
      getAppLabel(packageName) {
        // A draft or an imported file can name a package that launch did not read.
        if (!labels.has(packageName)) {
          void installedApps.loadLabels([packageName]);
        }
        return labels.get(packageName) ?? packageName;
      },
      get nowMs() {
        return platform.clock.now();
      },
    }),
    [installedApps, labels, platform],
  );
}
