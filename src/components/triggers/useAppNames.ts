import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { useSummaryContext } from '../../hooks/useSummaryContext';

interface AppNames {
  getAppLabel(packageName: string): string;
  /** False until the package has been looked up. */
  isUninstalled(packageName: string): boolean;
}

export function useAppNames(): AppNames {
  const { getAppLabel } = useSummaryContext();
  const labels = useStore(
    useServices().installedApps.state,
    state => state.labels,
  );
  return {
    getAppLabel,
    isUninstalled: packageName => labels.get(packageName) === null,
  };
}
