import type { Page } from '@playwright/test';
import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { createLongContentPhone } from '../../dev/sampleData/createLongContentPhone';
import { createSamplePhone } from '../../dev/sampleData/createSamplePhone';

/** A Monday morning in local time. */
export const SCENE_TIME_MS = new Date(2027, 0, 11, 9, 41).getTime();

const PHONE_FACTORIES = {
  sample: createSamplePhone,
  longContent: createLongContentPhone,
};

export type DatasetName = keyof typeof PHONE_FACTORIES;

const phonesByName: Partial<Record<DatasetName, FakePlatform>> = {};

/** Stores the dataset and grants every permission. The app reads the data at its next start. */
export async function loadDataset(
  page: Page,
  name: DatasetName,
): Promise<void> {
  phonesByName[name] ??= await PHONE_FACTORIES[name](SCENE_TIME_MS);
  const { keyValueStore, phone } = phonesByName[name];
  const { secrets, grants } = phone.getState();
  await page.evaluate(
    async ({ entries, phoneState }) => {
      const { platform, services } = window.cuewirePreview;
      await services.start();
      await platform.keyValueStore.setMany(entries);
      platform.phone.setState(phoneState);
    },
    {
      entries: Object.fromEntries(keyValueStore.entries),
      phoneState: { secrets, grants },
    },
  );
}
