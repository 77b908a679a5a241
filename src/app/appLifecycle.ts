import type { AppServices } from '../services/appServices';
import { ensureFormatVersion } from '../storage/formatVersion';
import type { RecordStore } from '../storage/recordStore';

type AppLifecycle = Pick<
  AppServices,
  'start' | 'clearAllData' | 'runInBackground'
>;

/** Orders the services' startup, reset and background work. */
export function createAppLifecycle(
  services: Omit<AppServices, keyof AppLifecycle>,
  records: RecordStore,
): AppLifecycle {
  const { platform, nodeServices, settings, secrets, tables, ai } = services;
  const { workflows, permissions, installedApps, runs, triggers, webhooks } =
    services;
  const { replies } = nodeServices;
  let startup: Promise<void> | null = null;

  async function startServices(): Promise<void> {
    await ensureFormatVersion(records);
    await Promise.all(
      [settings, secrets, replies, tables, ai, workflows, permissions].map(
        service => service.load(),
      ),
    );
    await installedApps.load();
    await runs.start(workflows.state.getState());
    await Promise.all([triggers.start(), webhooks.start()]);
  }

  function start(): Promise<void> {
    startup ??= startServices().catch(error => {
      startup = null;
      throw error;
    });
    return startup;
  }

  async function clearAllData(): Promise<void> {
    try {
      await Promise.all([triggers.stop(), webhooks.stop()]);
      await runs.cancelAllRuns();
      // Secrets go first: without their records, nothing would show that they remain.
      await platform.secretStore.deleteAllSecrets();
      await records.clearRecords();
    } finally {
      await startServices();
    }
  }

  return {
    start,
    clearAllData,
    async runInBackground() {
      await start();
      await triggers.drainEvents();
      await runs.waitUntilIdle();
      // The ended runs may have left a failure notification to post or an alarm to set.
      await triggers.drainEvents();
    },
  };
}
