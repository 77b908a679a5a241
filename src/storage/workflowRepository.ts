import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { jsonObjectSchema, type Workflow } from '../model/workflow';
import type { RecordEntry, RecordStore } from './recordStore';

const INDEX_KEY = 'workflows';
const WORKFLOW_KEY_PREFIX = 'workflow:';

const localStateSchema = z.object({
  samplePayload: jsonObjectSchema.nullable().default(null),
  /** The AI nodes whose cost warning the user has acknowledged. */
  costAcknowledgements: z.array(z.string()).default([]),
  hasBeenEnabled: z.boolean().default(false),
});

/** What belongs to a workflow on this phone only, and is never exported. */
export type WorkflowLocalState = z.infer<typeof localStateSchema>;

/** Callers run one change at a time. */
interface WorkflowRepository {
  /** The stored workflows, newest first. */
  state: StoreApi<readonly Workflow[]>;
  load(): Promise<void>;
  /** Inserts or replaces `workflows` in one write, together with `relatedEntries`. */
  putWorkflows(
    workflows: Workflow[],
    relatedEntries?: RecordEntry[],
  ): Promise<void>;
  deleteWorkflow(workflowId: string): Promise<void>;
  getLocalState(workflowId: string): Promise<WorkflowLocalState>;
  setLocalState(
    workflowId: string,
    localState: WorkflowLocalState,
  ): Promise<void>;
}

function getWorkflowKey(workflowId: string): string {
  return WORKFLOW_KEY_PREFIX + workflowId;
}

function getLocalStateKey(workflowId: string): string {
  return `workflow-local:${workflowId}`;
}

/** @param schema Rejects a record that the app could not open. */
export function createWorkflowRepository(
  records: RecordStore,
  schema: z.ZodType<Workflow>,
): WorkflowRepository {
  const state = createStore<readonly Workflow[]>(() => []);
  /** Includes the ids of corrupt records, which `state` omits. */
  let indexedIds: string[] = [];

  async function readIndex(): Promise<string[]> {
    const ids = await records.readRecord(INDEX_KEY, z.array(z.string()));
    return (
      ids ??
      (records.isCorrupt(INDEX_KEY)
        ? records.listKeySuffixes(WORKFLOW_KEY_PREFIX)
        : [])
    );
  }

  return {
    state,
    async load() {
      const ids = await readIndex();
      const workflows = await records.readRecords(
        ids.map(getWorkflowKey),
        schema,
      );
      indexedIds = ids.filter(
        (id, index) =>
          workflows[index] !== null || records.isCorrupt(getWorkflowKey(id)),
      );
      state.setState(
        workflows.filter(workflow => workflow !== null),
        true,
      );
    },
    async putWorkflows(workflows, relatedEntries = []) {
      const changedById = new Map(
        workflows.map(workflow => [workflow.id, workflow]),
      );
      const workflowsById = new Map(
        [...state.getState(), ...workflows].map(workflow => [
          workflow.id,
          workflow,
        ]),
      );
      const knownIds = new Set(indexedIds);
      const ids = [
        ...[...changedById.keys()].filter(id => !knownIds.has(id)),
        ...indexedIds,
      ];
      await records.writeRecords([
        ...relatedEntries,
        ...workflows.map((workflow): RecordEntry => [
          getWorkflowKey(workflow.id),
          workflow,
        ]),
        [INDEX_KEY, ids],
      ]);
      indexedIds = ids;
      state.setState(
        ids.flatMap(id => workflowsById.get(id) ?? []),
        true,
      );
    },
    async deleteWorkflow(workflowId) {
      // Removing needs no free space, and loading skips an indexed id without a record.
      await records.removeRecords([
        getWorkflowKey(workflowId),
        getLocalStateKey(workflowId),
      ]);
      indexedIds = indexedIds.filter(id => id !== workflowId);
      state.setState(
        state.getState().filter(({ id }) => id !== workflowId),
        true,
      );
    },
    async getLocalState(workflowId) {
      return (
        (await records.readRecord(
          getLocalStateKey(workflowId),
          localStateSchema,
        )) ?? localStateSchema.parse({})
      );
    },
    setLocalState: (workflowId, localState) =>
      records.writeRecord(getLocalStateKey(workflowId), localState),
  };
}
