import { usePreventRemove } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import type { JsonObject } from '../../../model/json';
import { exceedsByteCount } from '../../../model/text';
import { confirmDiscardChanges } from '../../../store/dialogs';
import { showErrorToast } from '../../../store/showErrorToast';
import { showToast } from '../../../store/toasts';
import { spacing } from '../../../theme';
import { BottomActionBar, ScrollBody } from '../../layout';
import { NodeIconBadge } from '../../nodes/NodeIconBadge';
import {
  AppText,
  Banner,
  Button,
  Card,
  ListGroup,
  ListRow,
  Switch,
} from '../../shared';
import { useExclusiveAction } from '../useExclusiveAction';
import { useRunStarter } from '../useRunStarter';
import { canSkipDelays, getTrigger } from '../workflowTrigger';
import type { SamplePayloads } from './loadPayloads';
import { PayloadFields } from './PayloadFields';
import { usePayloadDraft } from './usePayloadDraft';

/** A text input lays out its whole value, so a larger one blocks the UI thread. */
const MAX_EDITABLE_KILOBYTES = 32;

export function SamplePayloadForm({
  initialPayload,
  latestPayload,
}: SamplePayloads): ReactElement {
  const { workflows } = useServices();
  const { workflow, origin } = useRouteParams<'SamplePayload'>();
  const navigation = useAppNavigation();
  const runExclusively = useExclusiveAction();
  const startRun = useRunStarter('replace');
  const draft = usePayloadDraft(initialPayload);
  const hasDelays = canSkipDelays(workflow, origin);
  const [shouldSkipDelays, setShouldSkipDelays] = useState(hasDelays);
  const { node, trigger } = getTrigger(workflow);
  const hasPayloadEditor = trigger.payloadEditor !== 'none';

  usePreventRemove(draft.isEdited, async ({ data: { action } }) => {
    // Starting the run replaces this screen, after it has stored the payload.
    if (action.type === 'REPLACE' || (await confirmDiscardChanges())) {
      navigation.dispatch(action);
    }
  });

  function fillPayload(payload: JsonObject): void {
    if (
      exceedsByteCount(JSON.stringify(payload), MAX_EDITABLE_KILOBYTES * 1024)
    ) {
      return showToast({
        tone: 'warning',
        message: t('runs.sample.tooLarge', { limit: MAX_EDITABLE_KILOBYTES }),
      });
    }
    draft.setPayload(payload);
    showToast({ message: t('runs.sample.filled') });
  }

  async function submitForm(): Promise<void> {
    if (hasPayloadEditor) {
      await workflows
        .updateLocalState(workflow.id, { samplePayload: draft.payload })
        .catch(showErrorToast);
    }
    await startRun({
      workflow,
      origin,
      triggerPayload: draft.payload,
      shouldSkipDelays,
    });
  }

  return (
    <>
      <ScrollBody>
        {origin === 'test' && (
          <Banner tone="primary" text={t('runs.sample.testNotice')} />
        )}
        {hasPayloadEditor && (
          <Card style={styles.card}>
            <View style={styles.heading}>
              <NodeIconBadge type={node.type} />
              <View style={styles.headingText}>
                <AppText role="heading" variant="heading">
                  {t('runs.sample.heading')}
                </AppText>
                <AppText variant="caption" tone="muted">
                  {t('runs.sample.explanation', { label: node.label })}
                </AppText>
              </View>
            </View>
            <PayloadFields trigger={trigger} draft={draft} />
            {latestPayload && (
              <Button
                variant="outline"
                icon={History}
                label={t('runs.sample.fill')}
                onPress={() => fillPayload(latestPayload)}
              />
            )}
          </Card>
        )}
        {hasDelays && (
          <ListGroup>
            <ListRow
              title={t('runs.sample.skipDelays')}
              subtitle={t('runs.sample.skipDelaysHint')}
              control={
                <Switch
                  label={t('runs.sample.skipDelays')}
                  value={shouldSkipDelays}
                  onValueChange={setShouldSkipDelays}
                />
              }
            />
          </ListGroup>
        )}
      </ScrollBody>
      <BottomActionBar>
        <Button
          icon={Play}
          label={t(`runs.sample.start.${origin}`)}
          isDisabled={draft.jsonError !== undefined}
          onPress={() => runExclusively(submitForm)}
        />
      </BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingText: { flex: 1 },
});
