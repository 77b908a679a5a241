import Webhook from 'lucide-react-native/icons/webhook';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { ListRow, Switch } from '../shared';
import { describeListener, hasListenerFailed } from './listenerText';
import type { WebhookListener } from './useWebhookListener';

export function ListenerRow({
  listener,
}: {
  listener: WebhookListener;
}): ReactElement {
  const title = t('webhooks.settings.listen');
  return (
    <ListRow
      icon={Webhook}
      tone="web"
      title={title}
      subtitle={describeListener(listener)}
      subtitleTone={hasListenerFailed(listener) ? 'error' : 'muted'}
      control={
        <Switch
          label={title}
          value={listener.isEnabled}
          onValueChange={listener.setEnabled}
        />
      }
    />
  );
}
