import type { AppServices } from '../../src/services/appServices';
import { createSamplePhone } from './createSamplePhone';

/**
 * Replaces all stored data with five workflows and two weeks of their runs and
 * rows. The app reads it at its next start.
 */
export async function loadSampleData(services: AppServices): Promise<void> {
  const { clock, keyValueStore, secretStore } = services.platform;
  const samplePhone = await createSamplePhone(clock.now());
  await services.clearAllData();
  await keyValueStore.setMany(
    Object.fromEntries(samplePhone.keyValueStore.entries),
  );
  const { secrets } = samplePhone.phone.getState();
  for (const [name, value] of Object.entries(secrets)) {
    await secretStore.setSecret(name, value!);
  }
}
