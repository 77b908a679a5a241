import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCopyText } from '../../hooks/useCopyText';
import { t } from '../../i18n';
import { formatValue } from '../../model/json';
import {
  isValidWebhookPath,
  normalizeWebhookPath,
} from '../../nodes/trigger/webhook';
import { TOKEN_PARAMETER } from '../../services/webhooks/payload';
import { spacing } from '../../theme';
import type { FieldProps } from '../fields/fieldProps';
import { formatExample } from '../fields/formatExample';
import { Banner, CodeBlock, Field, TextField } from '../shared';
import {
  describeListener,
  formatOrigin,
  hasListenerFailed,
  listCurlParts,
  maskToken,
} from './listenerText';
import {
  useWebhookListenerWithToken,
  type WebhookListener,
} from './useWebhookListener';

export function WebhookPathField({
  field,
  value,
  error,
  onChange,
}: FieldProps): ReactElement {
  const listener = useWebhookListenerWithToken();
  const path = formatValue(value);
  return (
    <View style={styles.field}>
      <ListenerBanner listener={listener} />
      <TextField
        isMono
        label={field.label}
        hint={field.hint}
        error={error}
        placeholder={formatExample('/doorbell')}
        keyboardType="url"
        value={path}
        onChangeText={onChange}
      />
      {listener.token && isValidWebhookPath(path) && (
        <RequestExamples
          url={formatOrigin(listener) + normalizeWebhookPath(path)}
          token={listener.token}
        />
      )}
    </View>
  );
}

function ListenerBanner({
  listener,
}: {
  listener: WebhookListener;
}): ReactElement | null {
  const navigation = useAppNavigation();
  if (!listener.isEnabled) {
    return (
      <Banner
        tone="warning"
        text={t('webhooks.form.listenerOff')}
        action={{
          label: t('webhooks.form.turnOn'),
          onPress: () => listener.setEnabled(true),
        }}
      />
    );
  }
  if (hasListenerFailed(listener)) {
    return (
      <Banner
        tone="error"
        text={describeListener(listener)}
        action={{
          label: t('webhooks.port.change'),
          onPress: () => navigation.navigate('WebhookSettings'),
        }}
      />
    );
  }
  return listener.ipAddress === null ? (
    <Banner tone="warning" text={t('webhooks.address.noNetwork')} />
  ) : null;
}

function RequestExamples({
  url,
  token,
}: {
  url: string;
  token: string;
}): ReactElement {
  const copyText = useCopyText();
  const urlPrefix = `${url}?${TOKEN_PARAMETER}=`;
  return (
    <>
      <Field label={t('webhooks.form.url')} hint={t('webhooks.form.urlHint')}>
        <CodeBlock
          code={urlPrefix + maskToken(token)}
          copyLabel={t('webhooks.form.copyUrl')}
          onCopy={() => copyText(urlPrefix + token)}
        />
      </Field>
      <Field label={t('webhooks.form.curl')} hint={t('webhooks.form.curlHint')}>
        <CodeBlock
          code={listCurlParts(url, maskToken(token)).join('\n')}
          copyLabel={t('webhooks.form.copyCurl')}
          onCopy={() => copyText(listCurlParts(url, token).join(' '))}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.lg } });
