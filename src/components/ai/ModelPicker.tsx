import Check from 'lucide-react-native/icons/check';
import Cpu from 'lucide-react-native/icons/cpu';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement } from 'react';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getProviderName, type AiProvider } from '../../model/aiProvider';
import { useTheme } from '../../theme';
import {
  Banner,
  EmptyState,
  ListGroup,
  ListRow,
  LoadingState,
  SearchField,
  Sheet,
} from '../shared';
import { listModelChoices, type ModelChoice } from './modelChoices';

interface ModelPickerProps {
  provider: AiProvider;
  /** The row that shows the current choice and opens the list. */
  choice: ModelChoice;
  /** Offered first, for a step that can follow the model in Settings. */
  settingsChoice?: ModelChoice;
  onChange(model: string): void;
}

export function ModelPicker(props: ModelPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, subtitle } = props.choice;
  return (
    <>
      <ListRow
        position="only"
        icon={Cpu}
        tone="ai"
        title={title}
        subtitle={subtitle}
        aria-label={t('engine.labelledMessage', {
          label: t('ai.model.label'),
          message: title,
        })}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ModelSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ModelSheet({
  provider,
  choice: selectedChoice,
  settingsChoice,
  onChange,
  onClose,
}: ModelPickerProps & { onClose(): void }): ReactElement {
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const { ai } = useServices();
  const {
    value: models,
    errorMessage,
    retry,
  } = useAsyncResult(
    useCallback(signal => ai.listModels(provider, signal), [ai, provider]),
  );
  const nowMs = useNow();
  const selectedModel = selectedChoice.value;
  const providerName = getProviderName(provider);
  const choices = [
    ...(settingsChoice && query.trim() === '' ? [settingsChoice] : []),
    ...listModelChoices({ provider, models, selectedModel, query, nowMs }),
  ];

  return (
    <Sheet
      isOpen
      size="tall"
      icon={Cpu}
      tone="ai"
      title={t('ai.model.label')}
      subtitle={providerName}
      onRequestClose={onClose}
      toolbar={
        <SearchField
          placeholder={t('ai.model.search')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      {choices.length > 0 && (
        <ListGroup>
          {choices.map(({ value, ...rowProps }) => (
            <ListRow
              key={value}
              {...rowProps}
              role="radio"
              aria-checked={value === selectedModel}
              trailing={
                value === selectedModel && (
                  <Check size={20} color={colors.primary} />
                )
              }
              onPress={() => {
                onClose();
                onChange(value);
              }}
            />
          ))}
        </ListGroup>
      )}
      {errorMessage !== null && (
        <Banner
          tone="warning"
          title={t('ai.model.listFailed')}
          text={errorMessage}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {!models && errorMessage === null && (
        <LoadingState
          message={t('ai.model.loading', { provider: providerName })}
        />
      )}
      {models && choices.length === 0 && (
        <EmptyState
          icon={SearchX}
          tone="muted"
          title={t('ai.model.noMatch')}
          message={t('ai.model.noMatchHint')}
        />
      )}
    </Sheet>
  );
}
