/** Persistent text storage. A value must stay under 1 MB of UTF-8. */
export interface KeyValueStore {
  /** Maps each key to its value, or to `null` when the key is absent. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  /** Removes up to 999 keys per transaction, in the given order. */
  removeMany(keys: string[]): Promise<void>;
  /** Costs a read of every key, so it serves recovery only. */
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

/** Storage encrypted by the Android Keystore. */
export interface SecretStore {
  /** Resolves to `null` when the secret is absent or cannot be decrypted. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
  deleteAllSecrets(): Promise<void>;
}

export interface TextDocument {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface PickedDocument {
  fileName: string;
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface DocumentStorage {
  /** Resolves to `null` when the user dismisses the picker. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Opens the system share sheet. */
  shareDocument(textDocument: TextDocument): Promise<void>;
  /** Resolves to `false` when the user dismisses the save dialog. */
  saveDocument(textDocument: TextDocument): Promise<boolean>;
}
