import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { openEditor } from '../../hooks/editorNavigation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { listWebhookRoutes } from '../../services/webhooks/routes';
import { AppText, ListGroup, ListRow, Section, StatusChip } from '../shared';

/** Lists the workflows that a webhook can start. */
export function RoutesSection(): ReactElement {
  const navigation = useAppNavigation();
  const routes = useStore(useServices().workflows.state, listWebhookRoutes);
  return (
    <Section title={t('webhooks.routes.title')}>
      {routes.length === 0 ? (
        <AppText variant="caption" tone="muted">
          {t('webhooks.routes.empty')}
        </AppText>
      ) : (
        <ListGroup>
          {routes.map(({ path, workflow }) => (
            <ListRow
              key={workflow.id}
              title={workflow.name}
              subtitle={path}
              trailing={
                <StatusChip
                  tone={workflow.enabled ? 'success' : 'muted'}
                  label={t(
                    workflow.enabled
                      ? 'webhooks.routes.on'
                      : 'webhooks.routes.off',
                  )}
                />
              }
              onPress={() =>
                openEditor(navigation, { workflowId: workflow.id })
              }
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
