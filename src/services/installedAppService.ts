import { createStore, type StoreApi } from 'zustand/vanilla';
import type { InstalledApp } from '../platform/device';
import type { Platform } from '../platform/platform';
import { listResourceNames } from '../workflow/externalResources';
import type { WorkflowService } from './workflowService';

export interface InstalledAppState {
  /** App labels by package name; `null` for a package that is not installed. */
  labels: ReadonlyMap<string, string | null>;
  /** Sorted by label; `null` until `loadApps` has succeeded. */
  apps: readonly InstalledApp[] | null;
}

export interface InstalledAppService {
  state: StoreApi<InstalledAppState>;
  /** Reads only the labels of the packages that saved workflows name. */
  load(): Promise<void>;
  /** Reads the labels that were not requested yet. Never rejects. */
  loadLabels(packageNames: string[]): Promise<void>;
  /** Lists every launchable app with its icon, which is too slow for launch. */
  loadApps(): Promise<void>;
}

export function createInstalledAppService(
  { installedApps }: Platform,
  workflows: WorkflowService,
): InstalledAppService {
  const state = createStore<InstalledAppState>(() => ({
    labels: new Map(),
    apps: null,
  }));
  const requestedPackages = new Set<string>();

  function publishLabels(entries: (readonly [string, string | null])[]): void {
    const { labels } = state.getState();
    if (entries.some(([name, label]) => labels.get(name) !== label)) {
      state.setState({ labels: new Map([...labels, ...entries]) });
    }
  }

  async function loadLabels(packageNames: string[]): Promise<void> {
    const newPackages = [...new Set(packageNames)].filter(
      name => !requestedPackages.has(name),
    );
    newPackages.forEach(name => requestedPackages.add(name));
    const entries: [string, string | null][] = [];
    await Promise.all(
      newPackages.map(name =>
        installedApps.getAppLabel(name).then(
          label => entries.push([name, label]),
          () => requestedPackages.delete(name),
        ),
      ),
    );
    publishLabels(entries);
  }

  return {
    state,
    loadLabels,
    load() {
      requestedPackages.clear();
      return loadLabels(listResourceNames(workflows.state.getState(), 'app'));
    },
    async loadApps() {
      const apps = await installedApps.listApps();
      const labels = new Map<string, string | null>(
        [...state.getState().labels.keys()].map(name => [name, null]),
      );
      for (const { packageName, label } of apps) {
        labels.set(packageName, label);
        requestedPackages.add(packageName);
      }
      publishLabels([...labels]);
      const { compare } = new Intl.Collator();
      state.setState({
        apps: apps.sort((first, second) => compare(first.label, second.label)),
      });
    },
  };
}
