import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { ListGroup, ListRow, Section } from '../shared';
import { ListenerRow } from './ListenerRow';
import { useWebhookListener } from './useWebhookListener';

export function WebhookSettingsSection(): ReactElement {
  const navigation = useAppNavigation();
  const listener = useWebhookListener();
  return (
    <Section title={t('webhooks.settings.title')}>
      <ListGroup>
        <ListenerRow listener={listener} />
        <ListRow
          icon={SlidersHorizontal}
          tone="web"
          title={t('webhooks.settings.details')}
          subtitle={t(
            listener.wasTokenLost
              ? 'webhooks.settings.tokenChanged'
              : 'webhooks.settings.localOnly',
          )}
          subtitleTone={listener.wasTokenLost ? 'warning' : 'muted'}
          hasChevron
          onPress={() => navigation.navigate('WebhookSettings')}
        />
      </ListGroup>
    </Section>
  );
}
