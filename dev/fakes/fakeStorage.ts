import { Buffer } from 'buffer';
import type {
  DocumentStorage,
  PickedDocument,
  SecretStore,
} from '../../src/platform/storage';
import { appendItem, type Phone } from './phoneState';

export interface FakeSecretStore extends SecretStore {
  /** Simulates a lost Keystore key: every stored secret then reads as `null`. */
  makeUndecryptable(): void;
}

export function createFakeSecretStore(phone: Phone): FakeSecretStore {
  const readSecrets = (): Map<string, string | null> =>
    new Map(Object.entries(phone.getState().secrets));
  const writeSecrets = (secrets: Iterable<[string, string | null]>): void =>
    phone.setState({ secrets: Object.fromEntries(secrets) });

  return {
    getSecret: async name => readSecrets().get(name) ?? null,
    setSecret: async (name, value) =>
      writeSecrets(readSecrets().set(name, value)),
    deleteSecret: async name =>
      writeSecrets([...readSecrets()].filter(([key]) => key !== name)),
    deleteAllSecrets: async () => writeSecrets([]),
    makeUndecryptable: () =>
      writeSecrets([...readSecrets().keys()].map(name => [name, null])),
  };
}

export interface FakeDocumentStorage extends DocumentStorage {
  /** Sets the result of the next `pickDocument`, which is otherwise dismissed. */
  setNextPick(content: string, fileName?: string): void;
  /** When true, the user dismisses the save dialog. */
  shouldDismissSave: boolean;
}

export function createFakeDocumentStorage(phone: Phone): FakeDocumentStorage {
  let nextPick: PickedDocument | null = null;

  const storage: FakeDocumentStorage = {
    shouldDismissSave: false,
    setNextPick(content, fileName = 'workflows.json') {
      nextPick = {
        fileName,
        byteCount: Buffer.byteLength(content),
        readText: async () => content,
      };
    },
    async pickDocument() {
      const pickedDocument = nextPick;
      nextPick = null;
      return pickedDocument;
    },
    shareDocument: async textDocument =>
      appendItem(phone, 'sharedDocuments', textDocument),
    async saveDocument(textDocument) {
      if (storage.shouldDismissSave) {
        return false;
      }
      appendItem(phone, 'savedDocuments', textDocument);
      return true;
    },
  };
  return storage;
}
