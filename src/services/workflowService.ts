import type { StoreApi } from 'zustand/vanilla';
import { t } from '../i18n';
import { AppError } from '../model/appError';
import { createId } from '../model/id';
import type { Workflow } from '../model/workflow';
import type { ValidationContext } from '../nodes/definition';
import type { Clock } from '../platform/scheduling';
import { createMutex } from '../model/mutex';
import type { RecordEntry, RecordStore } from '../storage/recordStore';
import {
  createWorkflowRepository,
  type WorkflowLocalState,
} from '../storage/workflowRepository';
import { createUniqueName, getWorkflowNameProblem } from '../workflow/names';
import { getEnableRefusal } from '../workflow/validateWorkflow';
import { workflowSchema } from '../workflow/workflowSchema';
import type { RunService } from './runs/runService';

interface WorkflowServiceDependencies {
  records: RecordStore;
  clock: Clock;
  runs: RunService;
  getValidationContext(): ValidationContext;
}

export interface SaveResult {
  workflow: Workflow;
  /** Set when the save switched off an enabled workflow: the user-facing reason. */
  disabledReason: string | null;
}

/** Every change rejects with an `AppError` when it is refused or cannot be stored. */
export interface WorkflowService {
  /** The saved workflows, newest first. */
  state: StoreApi<readonly Workflow[]>;
  load(): Promise<void>;
  findWorkflow(workflowId: string): Workflow | undefined;
  /** Saves a new or edited workflow, also an incomplete one. `draft.enabled` is ignored. */
  saveWorkflow(draft: Workflow): Promise<SaveResult>;
  /** Returns the user-facing reason why `workflow` cannot be enabled, or `null`. */
  getEnableRefusal(workflow: Workflow): string | null;
  setEnabled(workflowId: string, isEnabled: boolean): Promise<void>;
  renameWorkflow(workflowId: string, name: string): Promise<void>;
  duplicateWorkflow(workflowId: string): Promise<Workflow>;
  deleteWorkflow(workflowId: string): Promise<void>;
  /** Adds disabled workflows in one write. An id in use is replaced with a new one. */
  addWorkflows(workflows: Workflow[]): Promise<Workflow[]>;
  /** Stores each workflow that `rewrite` replaces, in one write with `relatedEntries`. */
  rewriteWorkflows(
    rewrite: (workflow: Workflow) => Workflow,
    relatedEntries: RecordEntry[],
  ): Promise<void>;
  getLocalState(workflowId: string): Promise<WorkflowLocalState>;
  updateLocalState(
    workflowId: string,
    changes: Partial<WorkflowLocalState>,
  ): Promise<void>;
}

function assertNoRefusal(reason: string | null): void {
  if (reason !== null) {
    throw new AppError('validation.refused', { reason });
  }
}

export function createWorkflowService({
  records,
  clock,
  runs,
  getValidationContext,
}: WorkflowServiceDependencies): WorkflowService {
  const repository = createWorkflowRepository(records, workflowSchema);
  const { state } = repository;
  const runExclusively = createMutex();

  function getTimestamp(): string {
    return new Date(clock.now()).toISOString();
  }

  function findWorkflow(workflowId: string): Workflow | undefined {
    return state.getState().find(({ id }) => id === workflowId);
  }

  function getWorkflow(workflowId: string): Workflow {
    const workflow = findWorkflow(workflowId);
    if (!workflow) {
      throw new AppError('validation.workflowMissing', { workflowId });
    }
    return workflow;
  }

  function getRefusal(workflow: Workflow): string | null {
    return getEnableRefusal(workflow, state.getState(), getValidationContext());
  }

  async function saveWorkflow(draft: Workflow): Promise<SaveResult> {
    assertNoRefusal(getWorkflowNameProblem(draft.name));
    const wasEnabled = findWorkflow(draft.id)?.enabled ?? false;
    const disabledReason = wasEnabled ? getRefusal(draft) : null;
    const enabled = wasEnabled && disabledReason === null;
    const workflow = {
      ...draft,
      name: draft.name.trim(),
      enabled,
      updatedAt: getTimestamp(),
    };
    await repository.putWorkflows([workflow]);
    if (disabledReason !== null) {
      await runs.cancelPendingRuns(workflow.id);
    }
    return { workflow, disabledReason };
  }

  async function setEnabled(
    workflowId: string,
    enabled: boolean,
  ): Promise<void> {
    const workflow = getWorkflow(workflowId);
    assertNoRefusal(enabled ? getRefusal(workflow) : null);
    await repository.putWorkflows([{ ...workflow, enabled }]);
    if (!enabled) {
      await runs.cancelPendingRuns(workflowId);
    }
  }

  async function duplicateWorkflow(workflowId: string): Promise<Workflow> {
    const original = getWorkflow(workflowId);
    const name = createUniqueName(
      t('validation.copyName', { name: original.name }),
      state.getState().map(workflow => workflow.name),
    );
    const timestamp = getTimestamp();
    const copy = {
      ...original,
      id: createId(),
      name,
      enabled: false,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    await repository.putWorkflows([copy]);
    return copy;
  }

  async function deleteWorkflow(workflowId: string): Promise<void> {
    await repository.deleteWorkflow(workflowId);
    await runs.cancelPendingRuns(workflowId);
    await runs.deleteLastRun(workflowId);
  }

  async function addWorkflows(workflows: Workflow[]): Promise<Workflow[]> {
    const usedIds = new Set(state.getState().map(({ id }) => id));
    const addedWorkflows = workflows.map(workflow => ({
      ...workflow,
      id: usedIds.has(workflow.id) ? createId() : workflow.id,
      enabled: false,
    }));
    await repository.putWorkflows(addedWorkflows);
    return addedWorkflows;
  }

  return {
    state,
    findWorkflow,
    getEnableRefusal: getRefusal,
    getLocalState: repository.getLocalState,
    load: () => runExclusively(repository.load),
    saveWorkflow: draft => runExclusively(() => saveWorkflow(draft)),
    setEnabled: (workflowId, isEnabled) =>
      runExclusively(() => setEnabled(workflowId, isEnabled)),
    duplicateWorkflow: workflowId =>
      runExclusively(() => duplicateWorkflow(workflowId)),
    deleteWorkflow: workflowId =>
      runExclusively(() => deleteWorkflow(workflowId)),
    addWorkflows: workflows => runExclusively(() => addWorkflows(workflows)),
    renameWorkflow: (workflowId, name) =>
      runExclusively(async () => {
        await saveWorkflow({ ...getWorkflow(workflowId), name });
      }),
    rewriteWorkflows: (rewrite, relatedEntries) =>
      runExclusively(() => {
        const workflows = state.getState();
        const changedWorkflows = workflows
          .map(rewrite)
          .filter((workflow, index) => workflow !== workflows[index]);
        return repository.putWorkflows(changedWorkflows, relatedEntries);
      }),
    updateLocalState: (workflowId, changes) =>
      runExclusively(async () => {
        await repository.setLocalState(workflowId, {
          ...(await repository.getLocalState(workflowId)),
          ...changes,
        });
      }),
  };
}
