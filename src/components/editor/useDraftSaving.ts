import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { MANUAL_TRIGGER_TYPE } from '../../nodes/trigger/manual';
import type { SaveResult } from '../../services/workflowService';
import { showDialog, showNotice } from '../../store/dialogs';
import { hasUnsavedChanges, type EditorStore } from '../../store/editorStore';
import { showErrorToast } from '../../store/showErrorToast';
import { showToast } from '../../store/toasts';
import { useCostWarning } from '../ai/useCostWarning';

interface DraftSaving {
  status: 'new' | 'unsaved' | 'saved' | 'enabled';
  isSaving: boolean;
  /** The workflow that was just saved, while it is off and could run by itself. */
  workflowToSwitchOn: Workflow | null;
  /** Resolves to whether the draft was stored. */
  saveDraft(): Promise<boolean>;
}

/** Saves the draft on request, and asks before the screen closes with unsaved changes. */
export function useDraftSaving(store: EditorStore): DraftSaving {
  const { workflows } = useServices();
  const navigation = useAppNavigation();
  const confirmCosts = useCostWarning();
  const [isSaving, setIsSaving] = useState(false);
  const [hasSaved, setHasSaved] = useState(false);
  const workflowId = store.getState().draft.id;
  const saved = useStore(workflows.state, () =>
    workflows.findWorkflow(workflowId),
  );
  const isDirty = useStore(store, state => hasUnsavedChanges(state, saved));

  function canSwitchOn(workflow: Workflow): boolean {
    return (
      !workflow.enabled &&
      workflow.nodes.every(({ type }) => type !== MANUAL_TRIGGER_TYPE) &&
      workflows.getEnableRefusal(workflow) === null
    );
  }

  async function reportSave({ disabledReason }: SaveResult): Promise<void> {
    if (disabledReason !== null) {
      await showNotice(
        t('canvas.save.switchedOff'),
        t('canvas.save.switchedOffReason', { reason: disabledReason }),
      );
    } else {
      showToast({ message: t('canvas.save.done') });
    }
  }

  async function saveDraft(): Promise<boolean> {
    const { draft } = store.getState();
    setIsSaving(true);
    try {
      if (saved?.enabled && !(await confirmCosts(draft.id, draft.nodes))) {
        return false;
      }
      const result = await workflows.saveWorkflow(draft);
      setIsSaving(false);
      await reportSave(result);
      setHasSaved(true);
      return true;
    } catch (error) {
      showToast({
        tone: 'error',
        message: t('canvas.save.failed', { reason: getErrorMessage(error) }),
      });
      return false;
    } finally {
      setIsSaving(false);
    }
  }

  usePreventRemove(isDirty, async ({ data }) => {
    const choice = await showDialog({
      title: t('canvas.leave.title'),
      message: t('canvas.leave.message', { name: store.getState().draft.name }),
      actions: [
        { id: 'save', label: t('common.save'), variant: 'primary' },
        { id: 'discard', label: t('common.discard'), variant: 'destructive' },
        { id: 'cancel', label: t('common.cancel') },
      ],
    });
    if (choice === 'discard' && !workflows.findWorkflow(workflowId)) {
      // A draft that was never saved can have local state and waiting test runs.
      workflows.deleteWorkflow(workflowId).catch(showErrorToast);
    }
    if (choice === 'discard' || (choice === 'save' && (await saveDraft()))) {
      navigation.dispatch(data.action);
    }
  });

  function getStatus(): DraftSaving['status'] {
    if (isDirty) {
      return 'unsaved';
    }
    if (!saved) {
      return 'new';
    }
    return saved.enabled ? 'enabled' : 'saved';
  }

  return {
    status: getStatus(),
    isSaving,
    workflowToSwitchOn:
      hasSaved && saved && !isDirty && canSwitchOn(saved) ? saved : null,
    saveDraft,
  };
}
