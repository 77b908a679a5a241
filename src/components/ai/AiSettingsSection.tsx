import Gauge from 'lucide-react-native/icons/gauge';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  AI_PROVIDERS,
  getProviderName,
  type AiProvider,
} from '../../model/aiProvider';
import { sumUsage } from '../../storage/ai/usageRepository';
import { showPrompt } from '../../store/dialogs';
import { showErrorToast } from '../../store/showErrorToast';
import { ListGroup, ListRow, Section } from '../shared';
import { describeKey, KeyStatusChip } from './keyStatus';
import { useProviderState } from './useProviderState';

const MAX_DAILY_CALL_LIMIT = 100_000;

export function AiSettingsSection(): ReactElement {
  return (
    <Section title={t('ai.settings.title')}>
      <ListGroup>
        {AI_PROVIDERS.map(provider => (
          <ProviderRow key={provider} provider={provider} />
        ))}
        <DailyLimitRow />
      </ListGroup>
    </Section>
  );
}

function ProviderRow({ provider }: { provider: AiProvider }): ReactElement {
  const navigation = useAppNavigation();
  const state = useProviderState(provider);
  const isMissing = state.keyStatus === 'missing';
  return (
    <ListRow
      icon={KeyRound}
      tone="ai"
      title={getProviderName(provider)}
      subtitle={describeKey(state)}
      trailing={!isMissing && <KeyStatusChip status={state.keyStatus} />}
      hasChevron={isMissing}
      onPress={() => navigation.navigate('ProviderSettings', { provider })}
    />
  );
}

function getLimitProblem(text: string): string | null {
  return /^\d+$/.test(text) && Number(text) <= MAX_DAILY_CALL_LIMIT
    ? null
    : t('validation.numberRange', { min: 0, max: MAX_DAILY_CALL_LIMIT });
}

function DailyLimitRow(): ReactElement {
  const { ai, settings } = useServices();
  const limit = useStore(settings.state, state => state.dailyAiCallLimit);
  const { callCount } = sumUsage(useStore(ai.usage), 'day', useNow());

  async function editLimit(): Promise<void> {
    const text = await showPrompt({
      title: t('ai.dailyLimit.title'),
      message: t('ai.dailyLimit.message'),
      label: t('ai.dailyLimit.label'),
      initialValue: String(limit),
      keyboardType: 'number-pad',
      validate: getLimitProblem,
    });
    if (text !== null) {
      await settings.update(current => ({
        ...current,
        dailyAiCallLimit: Number(text),
      }));
    }
  }

  return (
    <ListRow
      icon={Gauge}
      tone="ai"
      title={t('ai.dailyLimit.title')}
      subtitle={t('ai.dailyLimit.subtitle', { used: callCount, limit })}
      subtitleTone={callCount >= limit ? 'error' : 'muted'}
      hasChevron
      onPress={() => editLimit().catch(showErrorToast)}
    />
  );
}
