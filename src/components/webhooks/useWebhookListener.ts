import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import type { WebhookState } from '../../services/webhooks/webhookService';
import { showErrorToast } from '../../store/showErrorToast';

export interface WebhookListener extends WebhookState {
  isEnabled: boolean;
  port: number;
  /** `null` without a local network, and `undefined` until it is known. */
  ipAddress: string | null | undefined;
  setEnabled(isEnabled: boolean): void;
}

export function useWebhookListener(): WebhookListener {
  const { platform, settings, webhooks } = useServices();
  const state = useStore(webhooks.state);
  const { webhookEnabled, webhookPort } = useStore(settings.state);
  const [ipAddress, setIpAddress] = useState<string | null>();
  // The address changes with the network, so it is read again as time passes.
  const nowMs = useNow();

  useEffect(() => {
    platform.deviceInfo
      .getLocalIpAddress()
      .then(setIpAddress, () => setIpAddress(null));
  }, [platform, nowMs, state.status]);

  return {
    ...state,
    isEnabled: webhookEnabled,
    port: webhookPort,
    ipAddress,
    setEnabled: isEnabled =>
      webhooks.setEnabled(isEnabled).catch(showErrorToast),
  };
}

/** Like `useWebhookListener`, and also loads or creates the token. */
export function useWebhookListenerWithToken(): WebhookListener {
  const { webhooks } = useServices();
  useEffect(() => {
    webhooks.loadToken().catch(showErrorToast);
  }, [webhooks]);
  return useWebhookListener();
}
