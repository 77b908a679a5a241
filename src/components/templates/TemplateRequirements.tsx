import AppWindow from 'lucide-react-native/icons/app-window';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Webhook from 'lucide-react-native/icons/webhook';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { AI_PROVIDERS, getProviderName } from '../../model/aiProvider';
import type { Workflow } from '../../model/workflow';
import { NOTIFICATION_TRIGGER_TYPE } from '../../nodes/trigger/notification';
import { WEBHOOK_TRIGGER_TYPE } from '../../nodes/trigger/webhook';
import { HTTP_REQUEST_TYPE } from '../../nodes/web/httpConfig';
import { isAiNode } from '../../services/templates/templates';
import { hasUsableKey } from '../../storage/ai/providerKeyRepository';
import { showDialog } from '../../store/dialogs';
import { listDeclaredPermissions } from '../permissions/permissionRequirements';
import { PermissionRow } from '../permissions/PermissionRow';
import { SetupStatus } from '../permissions/SetupStatus';
import { ListGroup, ListRow } from '../shared';

function RequirementStatus({ isReady }: { isReady: boolean }): ReactElement {
  return (
    <SetupStatus
      isReady={isReady}
      readyLabel={t('templates.ready')}
      actionLabel={t('templates.setUp')}
    />
  );
}

function AiKeyRow(): ReactElement {
  const navigation = useAppNavigation();
  const hasKey = useStore(useServices().ai.state, states =>
    AI_PROVIDERS.some(provider => hasUsableKey(states[provider])),
  );

  async function openProviderSettings(): Promise<void> {
    const provider = await showDialog({
      title: t('templates.chooseProvider'),
      actions: AI_PROVIDERS.map(id => ({
        id,
        label: getProviderName(id),
        variant: 'outline',
      })),
    });
    if (provider) {
      navigation.navigate('ProviderSettings', { provider });
    }
  }

  return (
    <ListRow
      icon={KeyRound}
      tone="ai"
      {...t('templates.needs.aiKey', { returnObjects: true })}
      trailing={<RequirementStatus isReady={hasKey} />}
      onPress={hasKey ? undefined : openProviderSettings}
    />
  );
}

function ListenerRequirementRow(): ReactElement {
  const navigation = useAppNavigation();
  const isEnabled = useStore(
    useServices().settings.state,
    ({ webhookEnabled }) => webhookEnabled,
  );
  return (
    <ListRow
      icon={Webhook}
      tone="web"
      {...t('templates.needs.listener', { returnObjects: true })}
      trailing={<RequirementStatus isReady={isEnabled} />}
      onPress={() => navigation.navigate('WebhookSettings')}
    />
  );
}

/** What the user supplies for a template. A key, the listener and permissions can be set up from here. */
export function TemplateRequirements({
  workflow,
}: {
  workflow: Workflow;
}): ReactElement {
  const types = new Set(workflow.nodes.map(({ type }) => type));
  const rows = [
    types.has(NOTIFICATION_TRIGGER_TYPE) && (
      <ListRow
        key="apps"
        icon={AppWindow}
        tone="trigger"
        {...t('templates.needs.apps', { returnObjects: true })}
      />
    ),
    types.has(HTTP_REQUEST_TYPE) && (
      <ListRow
        key="url"
        icon={Globe}
        tone="web"
        {...t('templates.needs.url', { returnObjects: true })}
      />
    ),
    types.has(WEBHOOK_TRIGGER_TYPE) && (
      <ListenerRequirementRow key="listener" />
    ),
    workflow.nodes.some(isAiNode) && <AiKeyRow key="aiKey" />,
    ...listDeclaredPermissions(workflow).map(permission => (
      <PermissionRow key={permission} permission={permission} />
    )),
  ];
  return (
    <ListGroup>
      {rows.some(Boolean) ? (
        rows
      ) : (
        <ListRow
          icon={CircleCheck}
          tone="success"
          title={t('templates.needs.nothing')}
        />
      )}
    </ListGroup>
  );
}
