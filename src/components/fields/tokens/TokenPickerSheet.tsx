import { useState, type ReactElement } from 'react';
import { t } from '../../../i18n';
import { formatToken } from '../../../model/template';
import type { TokenSource } from '../../../workflow/samples/tokenSources';
import { hasEntries } from '../../json/jsonEntries';
import { JsonTree } from '../../json/JsonTree';
import { NODE_ICONS } from '../../nodes/nodeIcons';
import { AppText, Button, Sheet } from '../../shared';
import { SecretsCard } from './SecretsCard';
import { SourceCard } from './SourceCard';
import type { TokenScope } from './TokenScope';

const SOURCE_PAGE_SIZE = 8;

interface TokenPickerSheetProps {
  fieldLabel: string;
  scope: TokenScope;
  onSelect(token: string): void;
  onClose(): void;
}

/** Lists the values that a field can use, nearest source first. */
export function TokenPickerSheet({
  fieldLabel,
  scope,
  onSelect,
  onClose,
}: TokenPickerSheetProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(SOURCE_PAGE_SIZE);
  const upstreamSources = scope.sources.filter(
    ({ origin, value }) =>
      origin === 'variable' || (origin !== 'now' && hasEntries(value)),
  );
  const remainingCount = upstreamSources.length - visibleCount;

  function renderSource(source: TokenSource): ReactElement {
    const { name, origin, value } = source;
    const isNow = origin === 'now';
    return (
      <SourceCard
        key={source.key}
        title={isNow ? t('forms.tokens.now') : name}
        subtitle={t(`forms.tokens.origins.${origin}`)}
        icon={NODE_ICONS[source.iconName]}
        tone={source.category ?? 'primary'}
        action={
          !isNow &&
          hasEntries(value) && (
            <Button
              variant="text"
              label={t('forms.tokens.useAll')}
              aria-label={t('forms.tokens.useAllOf', { name })}
              onPress={() => onSelect(formatToken(name))}
            />
          )
        }
      >
        <JsonTree
          value={value}
          onSelectPath={path => onSelect(formatToken(name, path))}
        />
      </SourceCard>
    );
  }

  return (
    <Sheet
      isOpen
      title={t('forms.tokens.pickerTitle')}
      subtitle={fieldLabel}
      onRequestClose={onClose}
    >
      {upstreamSources.length === 0 && (
        <AppText tone="muted">{t('forms.tokens.noUpstream')}</AppText>
      )}
      {upstreamSources.slice(0, visibleCount).map(renderSource)}
      {remainingCount > 0 && (
        <Button
          variant="outline"
          label={t('forms.json.showMore', { value: remainingCount })}
          onPress={() => setVisibleCount(visibleCount + SOURCE_PAGE_SIZE)}
        />
      )}
      {scope.acceptsSecrets && (
        <SecretsCard urlTemplate={scope.urlTemplate} onSelect={onSelect} />
      )}
      {scope.sources.filter(({ origin }) => origin === 'now').map(renderSource)}
    </Sheet>
  );
}
