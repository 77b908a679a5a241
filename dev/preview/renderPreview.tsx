/// <reference types="vite/client" />
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import {
  installAppState,
  installBackHandler,
  installClickFilter,
  installCoveredScreenMarker,
  installDimensions,
  installTextInputState,
} from './androidRuntime';
import type { PreviewPlatform } from './createPreviewPlatform';
import { PhonePanel } from './panel/PhonePanel';
import './preview.css';

const FONT_URLS_BY_PATH = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Android names a bundled font by its file's base name. */
async function loadFont([path, url]: [string, string]): Promise<void> {
  const family = path.replace(/^.*\/|\.ttf$/g, '');
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

function appendContainer(id: string): HTMLElement {
  return document.body.appendChild(
    Object.assign(document.createElement('div'), { id }),
  );
}

interface PreviewOptions {
  platform: PreviewPlatform;
  app: ReactElement;
  navigateBack(): void;
}

/** Renders `app` on the phone's screen and, in a wide window, the panel beside it. */
export async function renderPreview({
  platform,
  app,
  navigateBack,
}: PreviewOptions): Promise<void> {
  await Promise.all(Object.entries(FONT_URLS_BY_PATH).map(loadFont));
  const screenElement = appendContainer('screen');
  const fontScale = new URLSearchParams(window.location.search).get(
    'fontScale',
  );
  installDimensions(screenElement, Number(fontScale ?? 1));
  installBackHandler(navigateBack);
  installAppState(platform.phone);
  installTextInputState();
  installClickFilter();
  installCoveredScreenMarker(screenElement);
  createRoot(screenElement).render(app);
  createRoot(appendContainer('panel')).render(
    <PhonePanel platform={platform} />,
  );
}
