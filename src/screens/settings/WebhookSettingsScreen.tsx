import Plug from 'lucide-react-native/icons/plug';
import type { ReactElement } from 'react';
import { Screen, ScreenHeader, ScrollBody } from '../../components/layout';
import {
  Banner,
  CodeBlock,
  Field,
  ListGroup,
  ListRow,
  Section,
  StatusChip,
} from '../../components/shared';
import { ListenerRow } from '../../components/webhooks/ListenerRow';
import {
  formatOrigin,
  hasListenerFailed,
  STATUS_TONES,
} from '../../components/webhooks/listenerText';
import { RoutesSection } from '../../components/webhooks/RoutesSection';
import { TokenSection } from '../../components/webhooks/TokenSection';
import { useWebhookListenerWithToken } from '../../components/webhooks/useWebhookListener';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getPortProblem } from '../../services/webhooks/webhookService';
import { showPrompt } from '../../store/dialogs';
import { showErrorToast } from '../../store/showErrorToast';

export function WebhookSettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { webhooks } = useServices();
  const listener = useWebhookListenerWithToken();
  const copyText = useCopyText();
  const { status, port, token } = listener;

  async function editPort(): Promise<void> {
    const text = await showPrompt({
      title: t('webhooks.port.change'),
      message: t('webhooks.port.message'),
      label: t('webhooks.port.label'),
      initialValue: String(port),
      keyboardType: 'number-pad',
      validate: draft => getPortProblem(Number(draft)),
    });
    if (text !== null) {
      await webhooks.setPort(Number(text)).catch(showErrorToast);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('webhooks.settings.title')}
          subtitle={t('webhooks.settings.subtitle')}
          onBack={navigation.goBack}
          status={
            <StatusChip
              tone={STATUS_TONES[status]}
              label={t(`webhooks.statuses.${status}`)}
            />
          }
        />
      }
    >
      <ScrollBody>
        {hasListenerFailed(listener) && (
          <Banner
            tone="error"
            text={t('webhooks.port.failureAdvice')}
            action={{ label: t('webhooks.port.change'), onPress: editPort }}
          />
        )}
        {listener.wasTokenLost && (
          <Banner tone="warning" text={t('webhooks.token.lost')} />
        )}
        <ListGroup>
          <ListenerRow listener={listener} />
          <ListRow
            icon={Plug}
            tone="web"
            title={t('webhooks.port.label')}
            subtitle={String(port)}
            hasChevron
            onPress={editPort}
          />
        </ListGroup>
        <Section title={t('webhooks.address.title')}>
          <Field
            hint={t(
              listener.ipAddress === null
                ? 'webhooks.address.noNetwork'
                : 'webhooks.address.hint',
            )}
          >
            <CodeBlock
              code={formatOrigin(listener)}
              copyLabel={t('webhooks.address.copy')}
              onCopy={copyText}
            />
          </Field>
        </Section>
        <TokenSection token={token} />
        <RoutesSection />
      </ScrollBody>
    </Screen>
  );
}
