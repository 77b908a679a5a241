import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { formatToken, SECRETS_KEY } from '../../../model/template';
import { getSecretHost } from '../../../nodes/web/typedCredentials';
import { JsonTree } from '../../json/JsonTree';
import { Button } from '../../shared';
import { SecretFormSheet } from '../../web/SecretFormSheet';
import { SourceCard } from './SourceCard';

interface SecretsCardProps {
  urlTemplate: string | undefined;
  onSelect(token: string): void;
}

/** The named secrets in the token picker, each with its host in place of its value. */
export function SecretsCard({
  urlTemplate,
  onSelect,
}: SecretsCardProps): ReactElement {
  const secretService = useServices().secrets;
  const secrets = useStore(secretService.state);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <SourceCard
        title={t('forms.tokens.secrets')}
        subtitle={t('forms.tokens.origins.secrets')}
        icon={LockKeyhole}
        tone="web"
        action={
          <Button
            variant="text"
            label={t('web.secrets.new')}
            onPress={() => setIsCreating(true)}
          />
        }
      >
        {secrets.length > 0 && (
          <JsonTree
            value={Object.fromEntries(
              secrets.map(({ name, host }) => [
                name,
                t('forms.tokens.maskedSecret', { host }),
              ]),
            )}
            onSelectPath={path => onSelect(formatToken(SECRETS_KEY, path))}
          />
        )}
      </SourceCard>
      {isCreating && (
        <SecretFormSheet
          initialHost={getSecretHost(urlTemplate ?? '', secretService) ?? ''}
          onSave={name => onSelect(formatToken(SECRETS_KEY, [name]))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
