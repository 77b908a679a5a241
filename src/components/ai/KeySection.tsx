import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/formatTime';
import { getProviderName, type AiProvider } from '../../model/aiProvider';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { hasUsableKey } from '../../storage/ai/providerKeyRepository';
import { showErrorToast } from '../../store/showErrorToast';
import { spacing } from '../../theme';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  IconButton,
  ListRow,
  Section,
  TextField,
} from '../shared';
import { describeKey } from './keyStatus';
import type { KeyEditor } from './useKeyEditor';
import { useProviderState } from './useProviderState';

interface KeySectionProps {
  provider: AiProvider;
  editor: KeyEditor;
}

export function KeySection(props: KeySectionProps): ReactElement {
  return (
    <Section title={t('ai.settings.keyTitle')}>
      <Card style={styles.card}>
        {props.editor.draft === null ? (
          <SavedKey {...props} />
        ) : (
          <KeyForm {...props} />
        )}
      </Card>
    </Section>
  );
}

function TestKeyButton({ editor }: { editor: KeyEditor }): ReactElement {
  const isTesting = editor.activity.kind === 'testing';
  return (
    <Button
      label={isTesting ? t('ai.settings.testing') : t('ai.settings.test')}
      isLoading={isTesting}
      isDisabled={editor.isBusy && !isTesting}
      onPress={editor.testKey}
    />
  );
}

function SavedKey({ provider, editor }: KeySectionProps): ReactElement {
  const state = useProviderState(provider);
  const nowMs = useNow();
  const { activity } = editor;
  return (
    <>
      <ListRow
        icon={KeyRound}
        tone="ai"
        title={describeKey(state)}
        subtitle={
          state.verifiedAt
            ? t('ai.settings.lastTested', {
                time: formatDateTime(state.verifiedAt, nowMs),
              })
            : t('ai.settings.notTested')
        }
        style={styles.savedKeyRow}
      />
      {activity.kind === 'failed' && (
        <Banner tone="error" text={getErrorMessage(activity.error)} />
      )}
      {activity.kind === 'verified' && (
        <Banner
          tone="success"
          text={t('ai.settings.verified', {
            provider: getProviderName(provider),
          })}
        />
      )}
      <ButtonRow>
        <Button
          variant="outline"
          label={t('ai.settings.replace')}
          isDisabled={editor.isBusy}
          onPress={() => editor.changeDraft('')}
        />
        <TestKeyButton editor={editor} />
      </ButtonRow>
    </>
  );
}

function KeyForm({ provider, editor }: KeySectionProps): ReactElement {
  const { clipboard } = useServices().platform;
  const isReplacing = hasUsableKey(useProviderState(provider));
  const { activity, draft, isBusy } = editor;

  async function pasteKey(): Promise<void> {
    editor.changeDraft((await clipboard.getText()).trim());
  }

  return (
    <>
      <TextField
        isSecure
        isMono
        aria-label={t('ai.settings.keyTitle')}
        placeholder={t('ai.settings.keyPlaceholder')}
        hint={t('ai.settings.keyHint', { provider: getProviderName(provider) })}
        error={
          activity.kind === 'failed' ? getErrorMessage(activity.error) : null
        }
        autoComplete="off"
        readOnly={isBusy}
        value={draft ?? ''}
        onChangeText={editor.changeDraft}
        onSubmitEditing={editor.testKey}
        trailing={
          <IconButton
            variant="plain"
            tone="primary"
            icon={ClipboardPaste}
            label={t('ai.settings.paste')}
            isDisabled={isBusy}
            onPress={() => pasteKey().catch(showErrorToast)}
          />
        }
      />
      <ButtonRow>
        {isReplacing && !draft ? (
          <Button
            variant="outline"
            label={t('common.cancel')}
            onPress={() => editor.changeDraft(null)}
          />
        ) : (
          <Button
            variant="outline"
            label={t('common.save')}
            isDisabled={isBusy}
            onPress={editor.saveKey}
          />
        )}
        <TestKeyButton editor={editor} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  // Cancels the row's own padding, so that it aligns with the card's content.
  savedKeyRow: { marginHorizontal: -14, marginVertical: -spacing.sm },
});
