import {
  createFakeKeyValueStore,
  type FakeKeyValueStore,
  type StoreChanges,
} from '../fakes/fakeKeyValueStore';
import {
  createGrants,
  createPhone,
  type Phone,
  type PhoneState,
} from '../fakes/phoneState';

const DATABASE_NAME = 'cuewire-preview';
const STORE_NAME = 'entries';
const PHONE_STORAGE_KEY = 'cuewire-preview-phone';
const PERSISTED_PHONE_KEYS: (keyof PhoneState)[] = [
  'apiLevel',
  'isConnected',
  'grants',
  'shouldDenyRequests',
  'flashlight',
  'radios',
  'watchedPackages',
  'nativeEvents',
  'nativeEventCount',
  'alarmAtMs',
  'secrets',
];

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function writeChanges(
  database: IDBDatabase,
  changes: StoreChanges,
): Promise<void> {
  const transaction = database.transaction(STORE_NAME, 'readwrite');
  const store = transaction.objectStore(STORE_NAME);
  for (const [key, value] of changes) {
    if (value === null) {
      store.delete(key);
    } else {
      store.put([key, value], key);
    }
  }
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve();
    transaction.onabort = () => reject(transaction.error);
  });
}

/** Loads the fake store from IndexedDB, and writes each transaction through. */
export async function openKeyValueStore(): Promise<FakeKeyValueStore> {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME);
  const database = await awaitRequest(openRequest);
  const entries = await awaitRequest(
    database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
  );
  return createFakeKeyValueStore(new Map(entries), changes =>
    writeChanges(database, changes),
  );
}

/** Restores the phone from local storage. A fresh install has no permission. */
export function openPhone(): Phone {
  const phone = createPhone({
    grants: createGrants(false),
    ...JSON.parse(localStorage.getItem(PHONE_STORAGE_KEY) ?? '{}'),
  });
  phone.subscribe(state => {
    const entries = PERSISTED_PHONE_KEYS.map(key => [key, state[key]]);
    localStorage.setItem(
      PHONE_STORAGE_KEY,
      JSON.stringify(Object.fromEntries(entries)),
    );
  });
  return phone;
}

/** The database is deleted once the reload has closed this page's connection. */
export function reinstallApp(): void {
  indexedDB.deleteDatabase(DATABASE_NAME);
  localStorage.removeItem(PHONE_STORAGE_KEY);
  window.location.reload();
}
