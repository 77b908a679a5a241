import { App } from '../../src/app/App';
import { createAppServices } from '../../src/app/createAppServices';
import { navigationRef } from '../../src/app/navigationRef';
import type { AppServices } from '../../src/services/appServices';
import {
  createPreviewPlatform,
  type PreviewPlatform,
} from './createPreviewPlatform';
import { renderPreview } from './renderPreview';

declare global {
  interface Window {
    /** For end-to-end tests and the browser's console. */
    cuewirePreview: { platform: PreviewPlatform; services: AppServices };
  }
}

/** React Navigation subscribes to `BackHandler` only on a phone. */
function navigateBack(): void {
  if (navigationRef.isReady() && navigationRef.canGoBack()) {
    navigationRef.goBack();
  }
}

const platformStartMs = performance.now();
const platform = await createPreviewPlatform();
// The launch benchmark subtracts this time, which a phone does not spend.
performance.measure('createPlatform', { start: platformStartMs });
const services = createAppServices(platform);
await renderPreview({
  platform,
  app: <App services={services} />,
  navigateBack,
});
window.cuewirePreview = { platform, services };
