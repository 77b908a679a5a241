import type { Clipboard } from '../../src/platform/device';
import type {
  DocumentStorage,
  PickedDocument,
  TextDocument,
} from '../../src/platform/storage';
import { createSystemClock, type PhoneClock } from '../fakes/clocks';
import {
  createFakePlatform,
  type FakePlatform,
} from '../fakes/createFakePlatform';
import type { Phone } from '../fakes/phoneState';
import { openKeyValueStore, openPhone } from './persistence';
import { relayedHttpAdapter } from './relay/relayedHttpAdapter';
import { relayedTcpServer } from './relay/relayedTcpServer';
import type { TcpServer } from '../../src/platform/network';

export interface PreviewPlatform extends Omit<
  FakePlatform,
  'clock' | 'documentStorage' | 'tcpServer'
> {
  clock: PhoneClock;
  documentStorage: DocumentStorage;
  tcpServer: TcpServer;
}

function pickDocument(): Promise<PickedDocument | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              fileName: file.name,
              byteCount: file.size,
              readText: () => file.text(),
            }
          : null,
      );
    };
    input.click();
  });
}

async function downloadDocument({
  fileName,
  mimeType,
  content,
}: TextDocument): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
  URL.revokeObjectURL(href);
}

/** Uses the system clipboard where the browser allows it, and the fake phone's otherwise. */
function createBrowserClipboard(phone: Phone): Clipboard {
  return {
    getText: () =>
      navigator.clipboard
        .readText()
        .catch(() => phone.getState().clipboardText),
    setText(clipboardText) {
      phone.setState({ clipboardText });
      navigator.clipboard.writeText(clipboardText).catch(() => {});
    },
  };
}

/** The fake phone with real time, network and files, persisted across reloads. */
export async function createPreviewPlatform(): Promise<PreviewPlatform> {
  const phone = openPhone();
  return createFakePlatform({
    phone,
    clock: createSystemClock(),
    keyValueStore: await openKeyValueStore(),
    httpAdapter: relayedHttpAdapter,
    tcpServer: relayedTcpServer,
    clipboard: createBrowserClipboard(phone),
    documentStorage: {
      pickDocument,
      shareDocument: downloadDocument,
      saveDocument: textDocument =>
        downloadDocument(textDocument).then(() => true),
    },
  });
}
