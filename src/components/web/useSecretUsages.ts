import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import {
  listSecretUsages,
  type SecretUsage,
} from '../../nodes/web/secretUsage';

export function useSecretUsages(): SecretUsage[] {
  const services = useServices();
  const secrets = useStore(services.secrets.state);
  const workflows = useStore(services.workflows.state);
  return useMemo(
    () => listSecretUsages(secrets, workflows),
    [secrets, workflows],
  );
}
