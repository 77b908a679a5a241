import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { showConfirmation } from '../../store/dialogs';
import { showErrorToast } from '../../store/showErrorToast';
import { showToast } from '../../store/toasts';
import { Button, CodeBlock, Field, Section } from '../shared';
import { maskToken } from './listenerText';

/** Without a readable token, regenerating it is the way to recover. */
export function TokenSection({
  token,
}: {
  token: string | null;
}): ReactElement {
  const { webhooks } = useServices();
  const copyText = useCopyText();

  async function regenerateToken(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('webhooks.token.regenerateTitle'),
      message: t('webhooks.token.regenerateMessage'),
      confirmLabel: t('webhooks.token.regenerateConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await webhooks.regenerateToken();
      showToast({ message: t('webhooks.token.regenerated') });
    }
  }

  return (
    <Section title={t('webhooks.token.title')}>
      {token !== null && (
        <Field hint={t('webhooks.token.hint')}>
          <CodeBlock
            code={maskToken(token)}
            copyLabel={t('webhooks.token.copy')}
            onCopy={() => copyText(token)}
          />
        </Field>
      )}
      <Button
        variant="outline"
        icon={RefreshCw}
        label={t('webhooks.token.regenerate')}
        onPress={() => regenerateToken().catch(showErrorToast)}
      />
    </Section>
  );
}
