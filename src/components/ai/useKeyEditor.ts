import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getProviderName, type AiProvider } from '../../model/aiProvider';
import { toAppError, type AppError } from '../../model/appError';
import { hasUsableKey } from '../../storage/ai/providerKeyRepository';
import { confirmDiscardChanges, showConfirmation } from '../../store/dialogs';
import { showErrorToast } from '../../store/showErrorToast';
import { showToast } from '../../store/toasts';
import type { DisplayedKeyStatus } from './keyStatus';
import { useProviderState } from './useProviderState';

type KeyActivity =
  | { kind: 'idle' | 'saving' | 'testing' | 'verified' }
  | { kind: 'failed'; error: AppError };

export interface KeyEditor {
  /** The key being entered, or `null` while the saved key is shown. */
  draft: string | null;
  activity: KeyActivity;
  isBusy: boolean;
  status: DisplayedKeyStatus;
  /** `null` abandons the replacement of a saved key. */
  changeDraft(draft: string | null): void;
  saveKey(): void;
  /** Tests the draft and saves it on success, or tests the saved key. */
  testKey(): void;
  removeKey(): void;
}

export function useKeyEditor(provider: AiProvider): KeyEditor {
  const { ai } = useServices();
  const navigation = useAppNavigation();
  const state = useProviderState(provider);
  const [enteredKey, setEnteredKey] = useState<string | null>(null);
  const [activity, setActivity] = useState<KeyActivity>({ kind: 'idle' });
  const draft = enteredKey ?? (hasUsableKey(state) ? null : '');

  usePreventRemove(Boolean(enteredKey), async ({ data }) => {
    if (await confirmDiscardChanges()) {
      navigation.dispatch(data.action);
    }
  });

  function trackActivity(
    kind: 'saving' | 'testing',
    task: Promise<void>,
  ): void {
    Keyboard.dismiss();
    setActivity({ kind });
    task.then(
      () => {
        setEnteredKey(null);
        setActivity({ kind: kind === 'testing' ? 'verified' : 'idle' });
      },
      error => setActivity({ kind: 'failed', error: toAppError(error) }),
    );
  }

  function changeDraft(newDraft: string | null): void {
    setEnteredKey(newDraft);
    setActivity({ kind: 'idle' });
  }

  async function removeKey(): Promise<void> {
    const parameters = { provider: getProviderName(provider) };
    const isConfirmed = await showConfirmation({
      title: t('ai.settings.removeTitle', parameters),
      message: t('ai.settings.removeMessage', parameters),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await ai.removeKey(provider);
      changeDraft(null);
      showToast({ message: t('ai.settings.removed') });
    }
  }

  function getStatus(): DisplayedKeyStatus {
    if (activity.kind === 'failed' && activity.error.code === 'ai.keyRefused') {
      return 'refused';
    }
    return activity.kind === 'testing' ? 'testing' : state.keyStatus;
  }

  return {
    draft,
    activity,
    isBusy: activity.kind === 'saving' || activity.kind === 'testing',
    status: getStatus(),
    changeDraft,
    saveKey: () => trackActivity('saving', ai.saveKey(provider, draft ?? '')),
    testKey: () =>
      trackActivity('testing', ai.testKey(provider, draft ?? undefined)),
    removeKey: () => removeKey().catch(showErrorToast),
  };
}
