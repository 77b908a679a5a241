import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatValue, type JsonObject } from '../../model/json';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { getDefinition } from '../../nodes/registry';
import { confirmDiscardChanges } from '../../store/dialogs';
import { spacing } from '../../theme';
import { NODE_ICONS } from '../nodes/nodeIcons';
import {
  Banner,
  Button,
  ButtonRow,
  IconButton,
  ProgressBar,
  Sheet,
} from '../shared';
import { FormScrollContext, useFormScroll } from './FormScroll';
import { NodeFields } from './NodeFields';
import { getDraftVariant, isSameConfig } from './nodeFormRules';
import { TokenScopeContext } from './tokens/TokenScope';
import { useTokenSources } from './tokens/useTokenSources';
import { RESULT_TARGET_NAME, TryItPanel } from './tryIt/TryItPanel';
import { useTryIt, type TryResult } from './tryIt/useTryIt';
import { useNodeForm } from './useNodeForm';

export interface SetupProgress {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
}

export function getCompletedFraction({
  stepNumber,
  stepCount,
}: SetupProgress): number {
  return (stepNumber - 1) / stepCount;
}

interface NodeFormSheetProps {
  workflow: Workflow;
  node: WorkflowNode;
  triedOutputs: ReadonlyMap<string, JsonObject>;
  shouldShowErrors: boolean;
  progress: SetupProgress | undefined;
  onTried(result: TryResult): void;
  onSave(node: WorkflowNode): void;
  onOpenMenu: ((nodeId: string) => void) | undefined;
  onClose(): void;
}

/** The open sheet of `NodeConfigSheet`. Its state lasts for one opening. */
export function NodeFormSheet({
  workflow,
  node,
  triedOutputs,
  shouldShowErrors,
  progress,
  onTried,
  onSave,
  onOpenMenu,
  onClose,
}: NodeFormSheetProps): ReactElement {
  const { category, canTry, acceptsSecrets = false } = getDefinition(node.type);
  const form = useNodeForm(workflow, node);
  const sources = useTokenSources(workflow, node.id, triedOutputs);
  const urlTemplate = formatValue(form.config.url);
  const scope = useMemo(
    () => ({ sources, acceptsSecrets, urlTemplate }),
    [sources, acceptsSecrets, urlTemplate],
  );
  const [areErrorsVisible, setAreErrorsVisible] = useState(shouldShowErrors);
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const [firstProblem] = form.problems;
  const scroll = useFormScroll(
    shouldShowErrors || progress ? firstProblem?.fieldName : undefined,
  );
  const tryIt = useTryIt({
    workflowId: workflow.id,
    form,
    sources,
    onSuccess: onTried,
    onProgress: () => scroll.scrollToTarget(RESULT_TARGET_NAME),
  });
  const variant = getDraftVariant(node.type, form.config);
  const title = form.draftNode.label.trim() || variant.title;
  const typeName = t(`forms.nodeTypes.${category}`);
  const typeSubtitle =
    title === variant.title ? typeName : `${typeName} · ${variant.title}`;
  const visibleProgress = progress && progress.stepCount > 1 ? progress : null;
  const subtitle = visibleProgress
    ? t('forms.setupProgress', { ...visibleProgress })
    : typeSubtitle;

  /** Runs `action` if the form is valid, and shows the first problem otherwise. */
  function submitForm(action: () => Promise<void>): void {
    Keyboard.dismiss();
    setSaveError(null);
    setAreErrorsVisible(firstProblem !== undefined);
    if (firstProblem) {
      scroll.scrollToTarget(firstProblem.fieldName);
    } else {
      void action();
    }
  }

  async function saveNode(): Promise<void> {
    setIsSaving(true);
    try {
      const preparedNode = await form.prepareNode();
      if (form.isDirty || !isSameConfig(preparedNode.config, form.config)) {
        onSave(preparedNode);
      }
      onClose();
    } catch (error) {
      setSaveError(getErrorMessage(error));
    } finally {
      setIsSaving(false);
    }
  }

  /** Calls `closeForm`, unless the user keeps editing. */
  async function requestClose(closeForm: () => void): Promise<void> {
    if (!isSaving && (!form.isDirty || (await confirmDiscardChanges()))) {
      closeForm();
    }
  }

  const footer = (
    <>
      {saveError && (
        <Banner tone="error" title={t('forms.saveFailed')} text={saveError} />
      )}
      <View style={styles.footer}>
        {onOpenMenu && (
          <IconButton
            icon={EllipsisVertical}
            label={t('forms.nodeActions', { label: title })}
            onPress={() => requestClose(() => onOpenMenu(node.id))}
          />
        )}
        <View style={styles.buttons}>
          <ButtonRow>
            {canTry && (
              <Button
                variant="outline"
                icon={tryIt.isRunning ? X : Play}
                label={t(
                  tryIt.isRunning ? 'common.cancel' : 'forms.tryIt.action',
                )}
                isDisabled={isSaving}
                onPress={
                  tryIt.isRunning ? tryIt.cancel : () => submitForm(tryIt.start)
                }
              />
            )}
            <Button
              icon={Check}
              label={t('common.save')}
              isLoading={isSaving}
              onPress={() => submitForm(saveNode)}
            />
          </ButtonRow>
        </View>
      </View>
    </>
  );

  return (
    <Sheet
      isOpen
      title={title}
      subtitle={subtitle}
      toolbar={
        visibleProgress && (
          <ProgressBar
            label={subtitle}
            progress={getCompletedFraction(visibleProgress)}
          />
        )
      }
      icon={NODE_ICONS[variant.iconName]}
      tone={category}
      size={canTry ? 'tall' : 'content'}
      scrollRef={scroll.scrollRef}
      footer={footer}
      onRequestClose={() => requestClose(onClose)}
    >
      <TokenScopeContext value={scope}>
        <FormScrollContext value={scroll}>
          <View ref={scroll.contentRef} collapsable={false} style={styles.form}>
            <NodeFields
              form={form}
              problems={areErrorsVisible ? form.problems : []}
            />
            {canTry && <TryItPanel tryIt={tryIt} />}
          </View>
        </FormScrollContext>
      </TokenScopeContext>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  buttons: { flex: 1 },
});
