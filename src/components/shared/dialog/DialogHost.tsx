import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useBackButton } from '../../../hooks/useBackButton';
import { dismissAllDialogs, useDialogStore } from '../../../store/dialogs';
import { OverlayLayer } from '../OverlayLayer';
import { ChoiceDialog } from './ChoiceDialog';
import { PromptDialog } from './PromptDialog';

/** Renders the open dialogs above `children`. */
export function DialogHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const requests = useDialogStore(state => state.requests);
  const topRequest = requests.at(-1);
  useBackButton(topRequest !== undefined, () => topRequest?.close(null));
  // The store outlives a destroyed activity, but the screens that await its dialogs do not.
  useEffect(() => dismissAllDialogs, []);

  return (
    <>
      <OverlayLayer isActive={!topRequest}>{children}</OverlayLayer>
      {requests.map(request => (
        <OverlayLayer key={request.id} isActive={request === topRequest}>
          {request.kind === 'prompt' ? (
            <PromptDialog {...request.options} onClose={request.close} />
          ) : (
            <ChoiceDialog {...request.options} onClose={request.close} />
          )}
        </OverlayLayer>
      ))}
    </>
  );
}
