import { z } from 'zod';
import { AppError } from '../model/appError';
import type { RecordStore } from './recordStore';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = 1;

/** Stamps fresh storage with the format version, and refuses a newer format. */
export async function ensureFormatVersion(records: RecordStore): Promise<void> {
  const storedVersion = await records.readRecord(FORMAT_VERSION_KEY, z.int());
  if (storedVersion === null) {
    await records.writeRecord(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (storedVersion > FORMAT_VERSION) {
    throw new AppError('engine.newerFormat', { storedVersion });
  }
}
