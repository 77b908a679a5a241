import { findOpenEditorId, openEditor } from '../../../hooks/editorNavigation';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import type { Run, Step } from '../../../model/run';
import type { Workflow } from '../../../model/workflow';
import { showNotice } from '../../../store/dialogs';
import { showErrorToast } from '../../../store/showErrorToast';
import { useExclusiveAction } from '../useExclusiveAction';
import { useRunPreflight } from '../useRunPreflight';
import { useRunStarter } from '../useRunStarter';

interface RunActions {
  cancelRun(): void;
  replayRun(): void;
  fixStep(step: Step): void;
}

export function useRunActions(run: Run): RunActions {
  const { runs, workflows } = useServices();
  const navigation = useAppNavigation();
  const { testRequest } = useRouteParams<'Run'>();
  const runExclusively = useExclusiveAction();
  const confirmRun = useRunPreflight();
  const startRun = useRunStarter('replace');

  /** Resolves to the open editor's tested draft or the saved workflow, or explains that neither exists. */
  async function requireWorkflow(): Promise<Workflow | undefined> {
    const isDraftOpen = findOpenEditorId(navigation) === run.workflowId;
    const workflow =
      (isDraftOpen ? testRequest?.workflow : undefined) ??
      workflows.findWorkflow(run.workflowId);
    if (!workflow) {
      await showNotice(
        t('runs.unavailable.workflowTitle'),
        t('runs.unavailable.workflowMessage', { name: run.workflowName }),
      );
    }
    return workflow;
  }

  async function replayRun(): Promise<void> {
    const workflow = await requireWorkflow();
    if (!workflow) {
      return;
    }
    if (!workflow.nodes.some(({ type }) => type === run.triggerType)) {
      return showNotice(
        t('runs.unavailable.triggerTitle'),
        t('runs.unavailable.triggerMessage', { name: workflow.name }),
      );
    }
    if (!(await confirmRun(workflow))) {
      return;
    }
    await startRun({
      workflow,
      origin: run.isTest ? 'test' : 'replay',
      triggerPayload: run.triggerPayload,
      shouldSkipDelays: testRequest?.shouldSkipDelays,
    });
  }

  async function fixStep({ nodeId, label }: Step): Promise<void> {
    const workflow = await requireWorkflow();
    if (!workflow) {
      return;
    }
    if (!workflow.nodes.some(({ id }) => id === nodeId)) {
      return showNotice(
        t('runs.unavailable.nodeTitle'),
        t('runs.unavailable.nodeMessage', { label }),
      );
    }
    openEditor(navigation, { workflowId: workflow.id, focusNodeId: nodeId });
  }

  return {
    cancelRun: () => runs.cancelRun(run.id).catch(showErrorToast),
    replayRun: () => runExclusively(replayRun),
    fixStep: step => runExclusively(() => fixStep(step)),
  };
}
