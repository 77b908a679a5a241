import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getRunSummary,
  isRunFinished,
  type Run,
  type RunSummary,
} from '../../model/run';
import { jsonObjectSchema } from '../../model/workflow';
import { createMutex } from '../../model/mutex';
import type { RecordEntry, RecordStore } from '../recordStore';
import {
  EMPTY_RUN_INDEX,
  getRunCount,
  listSequenceNumbers,
  pruneIndex,
  runIndexSchema,
  type RunIndex,
} from './runIndex';
import {
  getLastRunKey,
  getLoggedStep,
  getRunKeys,
  getSummaryKey,
  INDEX_KEY,
  logSchema,
  RESUME_RECORD_KINDS,
  summarySchema,
  type ResumeRecordKind,
} from './runRecords';
import { readSummaries, rebuildIndex } from './runSummaries';

export interface RunHistoryState {
  runCount: number;
  /** The most recently started run of each workflow, by workflow id. It outlives pruning. */
  lastRuns: ReadonlyMap<string, RunSummary>;
}

export interface RunSummaryPage {
  summaries: RunSummary[];
  /** Continues the listing; `null` after the oldest run. */
  nextCursor: number | null;
}

interface CheckpointUpdate {
  checkpoint: unknown;
  largeValues?: unknown;
}

export interface RunRepository {
  state: StoreApi<RunHistoryState>;
  /** Reads summaries only. Resolves to the unfinished runs, oldest first. */
  load(workflowIds: string[]): Promise<RunSummary[]>;
  /** Resolves to `false`, and writes nothing, when a run has this id already. */
  insertRun(run: Run, snapshot: unknown): Promise<boolean>;
  /** Updates an unfinished run. Without `largeValues`, the stored ones remain. */
  updateRun(run: Run, update: CheckpointUpdate): Promise<void>;
  /** Stores the final state of a run, and deletes its resume records. */
  finishRun(run: Run): Promise<void>;
  getRun(runId: string): Promise<Run | null>;
  readResumeRecord<Value>(
    runId: string,
    kind: ResumeRecordKind,
    schema: z.ZodType<Value>,
  ): Promise<Value | null>;
  listSummaries(
    cursor: number | null,
    maxCount: number,
  ): Promise<RunSummaryPage>;
  pruneRuns(maxRunCount: number): Promise<void>;
  deleteLastRun(workflowId: string): Promise<void>;
}

export function createRunRepository(records: RecordStore): RunRepository {
  const state = createStore<RunHistoryState>(() => ({
    runCount: 0,
    lastRuns: new Map(),
  }));
  const runExclusively = createMutex();
  const unfinishedNumbersById = new Map<string, number>();
  let index = EMPTY_RUN_INDEX;

  async function load(workflowIds: string[]): Promise<RunSummary[]> {
    const storedIndex = await records.readRecord(INDEX_KEY, runIndexSchema);
    index =
      storedIndex ??
      (records.isCorrupt(INDEX_KEY)
        ? await rebuildIndex(records)
        : EMPTY_RUN_INDEX);
    const unfinishedRuns = await readSummaries(records, index.unfinished);
    unfinishedNumbersById.clear();
    index.unfinished.forEach((sequenceNumber, position) => {
      const summary = unfinishedRuns[position];
      if (summary) {
        unfinishedNumbersById.set(summary.id, sequenceNumber);
      }
    });
    index = { ...index, unfinished: [...unfinishedNumbersById.values()] };
    const lastRuns = await records.readRecords(
      workflowIds.map(getLastRunKey),
      summarySchema,
    );
    state.setState({
      runCount: getRunCount(index),
      lastRuns: new Map(
        lastRuns.flatMap(summary =>
          summary ? [[summary.workflowId, summary]] : [],
        ),
      ),
    });
    return unfinishedRuns.filter(summary => summary !== null);
  }

  async function writeRun(
    run: Run,
    sequenceNumber: number,
    newIndex: RunIndex,
    relatedEntries: RecordEntry[],
  ): Promise<void> {
    const summary = getRunSummary(run);
    const { lastRuns } = state.getState();
    const isLastRun =
      sequenceNumber === index.next ||
      lastRuns.get(run.workflowId)?.id === run.id;
    const log = { sequenceNumber, steps: run.steps.map(getLoggedStep) };
    const entries: RecordEntry[] = [
      ...relatedEntries,
      [getSummaryKey(sequenceNumber), summary],
      [getRunKeys(run.id).log, log],
    ];
    if (newIndex !== index) {
      entries.push([INDEX_KEY, newIndex]);
    }
    if (isLastRun) {
      entries.push([getLastRunKey(run.workflowId), summary]);
    }
    await records.writeRecords(entries);
    index = newIndex;
    state.setState({
      runCount: getRunCount(index),
      lastRuns: isLastRun
        ? new Map(lastRuns).set(run.workflowId, summary)
        : lastRuns,
    });
  }

  async function insertRun(run: Run, snapshot: unknown): Promise<boolean> {
    const keys = getRunKeys(run.id);
    if (await records.readRecord(keys.log, logSchema)) {
      return false;
    }
    const sequenceNumber = index.next;
    const newIndex = { ...index, next: sequenceNumber + 1 };
    const payloadEntry: RecordEntry = [keys.payload, run.triggerPayload];
    if (isRunFinished(run)) {
      await writeRun(run, sequenceNumber, newIndex, [payloadEntry]);
    } else {
      newIndex.unfinished = [...index.unfinished, sequenceNumber];
      await writeRun(run, sequenceNumber, newIndex, [
        payloadEntry,
        [keys.snapshot, snapshot],
      ]);
      unfinishedNumbersById.set(run.id, sequenceNumber);
    }
    return true;
  }

  function getUnfinishedNumber(runId: string): number {
    const sequenceNumber = unfinishedNumbersById.get(runId);
    if (sequenceNumber === undefined) {
      throw new Error(`Run "${runId}" is not stored as unfinished`);
    }
    return sequenceNumber;
  }

  function updateRun(
    run: Run,
    { checkpoint, largeValues }: CheckpointUpdate,
  ): Promise<void> {
    const keys = getRunKeys(run.id);
    const entries: RecordEntry[] = [[keys.checkpoint, checkpoint]];
    if (largeValues !== undefined) {
      entries.push([keys.largeValues, largeValues]);
    }
    return writeRun(run, getUnfinishedNumber(run.id), index, entries);
  }

  async function finishRun(run: Run): Promise<void> {
    const keys = getRunKeys(run.id);
    const sequenceNumber = getUnfinishedNumber(run.id);
    const unfinished = index.unfinished.filter(
      number => number !== sequenceNumber,
    );
    try {
      await writeRun(run, sequenceNumber, { ...index, unfinished }, []);
      unfinishedNumbersById.delete(run.id);
    } finally {
      // Also after a failed write, so that a launch cannot resume a run that has ended.
      // The record store reports a failure, and pruning removes what remains.
      await records
        .removeRecords(RESUME_RECORD_KINDS.map(kind => keys[kind]))
        .catch(() => undefined);
    }
  }

  async function getRun(runId: string): Promise<Run | null> {
    const keys = getRunKeys(runId);
    const log = await records.readRecord(keys.log, logSchema);
    if (!log) {
      return null;
    }
    const [summary] = await readSummaries(records, [log.sequenceNumber]);
    const triggerPayload = await records.readRecord(
      keys.payload,
      jsonObjectSchema,
    );
    return summary && triggerPayload
      ? { ...summary, triggerPayload, steps: log.steps }
      : null;
  }

  async function pruneRuns(maxRunCount: number): Promise<void> {
    const { prunedNumbers, prunedIndex } = pruneIndex(index, maxRunCount);
    if (prunedNumbers.length === 0) {
      return;
    }
    const summaries = await readSummaries(records, prunedNumbers);
    const runKeys = summaries.flatMap(summary =>
      summary ? Object.values(getRunKeys(summary.id)) : [],
    );
    // If the process dies before the index is written, the next pruning finds these runs absent.
    await records.removeRecords([
      ...runKeys,
      ...prunedNumbers.map(getSummaryKey),
    ]);
    await records.writeRecord(INDEX_KEY, prunedIndex);
    index = prunedIndex;
    state.setState({ runCount: getRunCount(index) });
  }

  return {
    state,
    load: workflowIds => runExclusively(() => load(workflowIds)),
    insertRun: (run, snapshot) =>
      runExclusively(() => insertRun(run, snapshot)),
    updateRun: (run, update) => runExclusively(() => updateRun(run, update)),
    finishRun: run => runExclusively(() => finishRun(run)),
    pruneRuns: maxRunCount => runExclusively(() => pruneRuns(maxRunCount)),
    // Exclusive, so that the steps and the summary come from the same write.
    getRun: runId => runExclusively(() => getRun(runId)),
    readResumeRecord: (runId, kind, schema) =>
      records.readRecord(getRunKeys(runId)[kind], schema),
    async listSummaries(cursor, maxCount) {
      const numbers = listSequenceNumbers(
        index,
        cursor ?? Infinity,
        maxCount + 1,
      );
      const pageNumbers = numbers.slice(0, maxCount);
      const summaries = await readSummaries(records, pageNumbers);
      return {
        summaries: summaries.filter(summary => summary !== null),
        nextCursor:
          numbers.length > maxCount ? (pageNumbers.at(-1) ?? null) : null,
      };
    },
    deleteLastRun: workflowId =>
      runExclusively(async () => {
        await records.removeRecords([getLastRunKey(workflowId)]);
        const lastRuns = new Map(state.getState().lastRuns);
        lastRuns.delete(workflowId);
        state.setState({ lastRuns });
      }),
  };
}
