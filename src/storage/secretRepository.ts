import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { AppError } from '../model/appError';
import type { Secret, SecretWithValue } from '../model/secret';
import { normalizeText } from '../model/text';
import type { SecretStore } from '../platform/storage';
import { createMutex } from '../model/mutex';
import { createPersistedState } from './persistedState';
import type { RecordStore } from './recordStore';

const secretsSchema = z.array(z.object({ name: z.string(), host: z.string() }));

/** Names and hosts in a record; values in the Keystore only. */
export interface SecretRepository {
  /** Sorted by name. */
  state: StoreApi<readonly Secret[]>;
  load(): Promise<void>;
  findSecret(name: string): Secret | undefined;
  /** Resolves to `null` when the Keystore can no longer decrypt the value. */
  readValue(secret: Secret): Promise<string | null>;
  /** Adds the secret, or replaces the value and host of the one with its name. */
  saveSecret(secret: SecretWithValue): Promise<void>;
  /**
   * Resolves to the name of a secret with this host and value. If none exists,
   * adds one, and numbers its name where that is in use.
   */
  ensureSecret(secret: SecretWithValue): Promise<string>;
  deleteSecret(name: string): Promise<void>;
}

/** The key includes the host, so that no partial write can bind a value to another. */
function getStorageKey({ name, host }: Secret): string {
  return `secret:${host}/${name}`;
}

/** Reports a native failure of `change` as `engine.keystoreFailed`. */
export async function applyKeystoreChange(
  change: Promise<void>,
): Promise<void> {
  try {
    await change;
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('engine.keystoreFailed');
  }
}

export function createSecretRepository(
  records: RecordStore,
  secretStore: SecretStore,
): SecretRepository {
  const { state, load, update } = createPersistedState<readonly Secret[]>(
    records,
    'secrets',
    secretsSchema,
    [],
  );
  const runExclusively = createMutex();

  function findSecret(name: string): Secret | undefined {
    return state.getState().find(secret => secret.name === name);
  }

  function readValue(secret: Secret): Promise<string | null> {
    return secretStore.getSecret(getStorageKey(secret));
  }

  function deleteValue(secret: Secret): Promise<void> {
    return applyKeystoreChange(secretStore.deleteSecret(getStorageKey(secret)));
  }

  async function saveSecret({
    value,
    ...secret
  }: SecretWithValue): Promise<void> {
    const oldSecret = findSecret(secret.name);
    await applyKeystoreChange(
      secretStore.setSecret(getStorageKey(secret), value),
    );
    if (oldSecret?.host === secret.host) {
      // Subscribers read the value again.
      state.setState(secrets => [...secrets], true);
      return;
    }
    try {
      await update(secrets =>
        [...secrets.filter(other => other !== oldSecret), secret].sort(
          (first, second) => first.name.localeCompare(second.name),
        ),
      );
    } catch (error) {
      await deleteValue(secret);
      throw error;
    }
    if (oldSecret) {
      await deleteValue(oldSecret);
    }
  }

  async function ensureSecret(secret: SecretWithValue): Promise<string> {
    for (const other of state.getState()) {
      if (
        other.host === secret.host &&
        (await readValue(other)) === secret.value
      ) {
        return other.name;
      }
    }
    const usedKeys = new Set(
      state.getState().map(({ name }) => normalizeText(name)),
    );
    let { name } = secret;
    for (let number = 2; usedKeys.has(normalizeText(name)); number++) {
      name = `${secret.name}_${number}`;
    }
    await saveSecret({ ...secret, name });
    return name;
  }

  async function deleteSecret(name: string): Promise<void> {
    const secret = findSecret(name);
    if (secret) {
      // The value goes first: without its record, nothing would show that it remains.
      await deleteValue(secret);
      await update(secrets => secrets.filter(other => other !== secret));
    }
  }

  return {
    state,
    load,
    findSecret,
    readValue,
    saveSecret: secret => runExclusively(() => saveSecret(secret)),
    ensureSecret: secret => runExclusively(() => ensureSecret(secret)),
    deleteSecret: name => runExclusively(() => deleteSecret(name)),
  };
}
