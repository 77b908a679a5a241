import { create } from 'zustand';
import { t } from '../i18n';

export interface DialogAction<ActionId extends string = string> {
  id: ActionId;
  label: string;
  /** Defaults to `text`. */
  variant?: 'primary' | 'outline' | 'text' | 'destructive';
}

export interface DialogOptions<ActionId extends string = string> {
  title: string;
  message?: string;
  /** In reading order: more than two are stacked; two share a row, with the confirming one last. */
  actions: readonly DialogAction<ActionId>[];
}

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PromptOptions {
  title: string;
  message?: string;
  label: string;
  initialValue?: string;
  placeholder?: string;
  confirmLabel?: string;
  keyboardType?: 'default' | 'number-pad' | 'url';
  /** Receives the trimmed text; returns the inline error, or nothing if the text is valid. */
  validate?: (text: string) => string | null | undefined;
}

type DialogContent =
  | { kind: 'choice'; options: DialogOptions }
  | { kind: 'prompt'; options: PromptOptions };

type DialogRequest = DialogContent & {
  id: number;
  close: (result: string | null) => void;
};

/** Open dialogs, oldest first. The last one is interactive. */
export const useDialogStore = create<{ requests: DialogRequest[] }>(() => ({
  requests: [],
}));

let nextRequestId = 0;

function openDialog(content: DialogContent): Promise<string | null> {
  const id = nextRequestId++;
  return new Promise(resolve => {
    function close(result: string | null): void {
      useDialogStore.setState(({ requests }) => ({
        requests: requests.filter(request => request.id !== id),
      }));
      resolve(result);
    }
    useDialogStore.setState(({ requests }) => ({
      requests: [...requests, { ...content, id, close }],
    }));
  });
}

export function dismissAllDialogs(): void {
  for (const { close } of useDialogStore.getState().requests) {
    close(null);
  }
}

/** Resolves to the chosen action's id, or to null when dismissed. */
export async function showDialog<ActionId extends string>(
  options: DialogOptions<ActionId>,
): Promise<ActionId | null> {
  const result = await openDialog({ kind: 'choice', options });
  return options.actions.find(action => action.id === result)?.id ?? null;
}

/** Resolves when the user has closed the dialog. */
export async function showNotice(
  title: string,
  message: string,
): Promise<void> {
  await showDialog({
    title,
    message,
    actions: [{ id: 'ok', label: t('common.ok'), variant: 'primary' }],
  });
}

/** Resolves to true only when the user confirms. */
export async function showConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive = false,
}: ConfirmationOptions): Promise<boolean> {
  const actionId = await showDialog({
    title,
    message,
    actions: [
      { id: 'cancel', label: cancelLabel },
      {
        id: 'confirm',
        label: confirmLabel,
        variant: isDestructive ? 'destructive' : 'primary',
      },
    ],
  });
  return actionId === 'confirm';
}

/** Asks before a form with unsaved edits closes; resolves to true to discard them. */
export function confirmDiscardChanges(): Promise<boolean> {
  return showConfirmation({
    title: t('common.discardChanges.title'),
    message: t('common.discardChanges.message'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.discardChanges.keepEditing'),
    isDestructive: true,
  });
}

/** Resolves to the trimmed, valid text, or to null when cancelled. */
export function showPrompt(options: PromptOptions): Promise<string | null> {
  return openDialog({ kind: 'prompt', options });
}
