import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { formatToken, SECRETS_KEY } from '../../../model/template';
import { JsonTree } from '../../json/JsonTree';
import { SourceCard } from './SourceCard';

const MASKED_VALUE = '••••••';

/** The named secrets in the token picker. Their values are never read. */
export function SecretsCard({
  onSelect,
}: {
  onSelect(token: string): void;
}): ReactElement {
  const secrets = useStore(useServices().secrets.state);
  return (
    <SourceCard
      title={t('forms.tokens.secrets')}
      subtitle={t('forms.tokens.origins.secrets')}
      icon={KeyRound}
      tone="primary"
    >
      {secrets.length > 0 && (
        <JsonTree
          value={Object.fromEntries(
            secrets.map(({ name }) => [name, MASKED_VALUE]),
          )}
          onSelectPath={path => onSelect(formatToken(SECRETS_KEY, path))}
        />
      )}
    </SourceCard>
  );
}
