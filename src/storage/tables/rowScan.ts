import { AppError } from '../../model/appError';
import type { Clock } from '../../platform/scheduling';
import type { RecordStore } from '../recordStore';
import { createYielder } from '../yielder';
import {
  getPageKey,
  pageSchema,
  type DataRow,
  type DataTable,
} from './tableRecords';

// The first batch is small, since most scans need only the newest rows.
const FIRST_BATCH_PAGE_COUNT = 2;
const BATCH_PAGE_COUNT = 10;

export interface ScanRequest {
  /** The result of an earlier scan, to continue it. */
  cursor?: number;
  /** Skips the rows created before this ISO time, without reading most of them. */
  since?: string;
  /** Rejects the scan with `engine.cancelled`. */
  signal?: AbortSignal;
  /** Receives the scanned share of the table, from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Receives each page's rows, newest first. Returns whether to continue. */
  visitRows(rows: DataRow[]): boolean;
}

/**
 * Reads the pages of `table` in batches, newest first, and skips corrupt ones.
 * @returns The cursor: the index of the page at which the scan stopped.
 */
export async function scanPages(
  records: RecordStore,
  clock: Clock,
  table: DataTable,
  { cursor = table.pageCount, since = '', ...request }: ScanRequest,
): Promise<number> {
  const yieldIfBlocking = createYielder(clock);
  let remainingCount = cursor;
  let batchPageCount = FIRST_BATCH_PAGE_COUNT;
  while (remainingCount > 0) {
    const keys = Array.from(
      { length: Math.min(batchPageCount, remainingCount) },
      (_, offset) => getPageKey(table.id, remainingCount - 1 - offset),
    );
    for (const page of await records.readRecords(keys, pageSchema)) {
      await yieldIfBlocking();
      if (request.signal?.aborted) {
        throw new AppError('engine.cancelled');
      }
      if (page && page.latestInsertAt < since) {
        return 0;
      }
      remainingCount -= 1;
      const rows = page?.rows.filter(row => row.createdAt >= since) ?? [];
      if (!request.visitRows(rows.reverse())) {
        return remainingCount;
      }
    }
    request.onProgress?.(1 - remainingCount / table.pageCount);
    batchPageCount = BATCH_PAGE_COUNT;
  }
  return 0;
}
