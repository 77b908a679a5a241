import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { getSecretHost } from '../../nodes/web/typedCredentials';
import { SecretFormSheet } from './SecretFormSheet';

interface NewSecretSheetProps {
  isVisible: boolean;
  /** The URL of the request that will use the secret; it prefills the host. */
  urlTemplate?: string;
  onCreate?(name: string): void;
  onClose(): void;
}

export function NewSecretSheet({
  isVisible,
  urlTemplate = '',
  onCreate,
  onClose,
}: NewSecretSheetProps): ReactElement | null {
  const { secrets } = useServices();
  return isVisible ? (
    <SecretFormSheet
      initialHost={getSecretHost(urlTemplate, secrets) ?? ''}
      onSave={onCreate}
      onClose={onClose}
    />
  ) : null;
}
