import { t } from '../../i18n';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import type { FieldKind } from '../../nodes/fields';
import { getConfig, getDefinition } from '../../nodes/registry';
import { showConfirmation } from '../../store/dialogs';
import { listPortEdges, type EdgeSource } from '../../workflow/edits/edgeEdits';
import { getNode } from '../../workflow/edits/nodeEdits';

/** The kinds whose default suits most uses, unlike that of a time or a duration. */
const OPTIONAL_FIELD_KINDS: FieldKind[] = ['choice', 'toggle', 'amountPreview'];

/** Tells whether a new node leaves its user something to enter, even if it is valid. */
export function needsInput(node: WorkflowNode): boolean {
  const config = getConfig(node);
  return getDefinition(node.type)
    .getFields(config)
    .filter(({ isAdvanced }) => !isAdvanced)
    .some(({ kind, name }) =>
      kind === 'template'
        ? config[name] === ''
        : !OPTIONAL_FIELD_KINDS.includes(kind),
    );
}

/**
 * Asks the `errorPortQuestion` of the source's node if `source` is its `error`
 * port and has just got its first edge. Resolves to the changed node, or `null`.
 */
export async function askErrorPortQuestion(
  workflow: Workflow,
  source: EdgeSource,
): Promise<WorkflowNode | null> {
  if (
    source.fromPort !== 'error' ||
    listPortEdges(workflow, source).length > 1
  ) {
    return null;
  }
  const node = getNode(workflow, source.fromNodeId);
  const config = getConfig(node);
  const field = getDefinition(node.type)
    .getFields(config)
    .filter(descriptor => descriptor.kind === 'toggle')
    .find(({ name, errorPortQuestion }) => errorPortQuestion && !config[name]);
  if (!field?.errorPortQuestion) {
    return null;
  }
  const isConfirmed = await showConfirmation({
    title: t('canvas.errorPortQuestion.title', { label: field.label }),
    message: field.errorPortQuestion,
    confirmLabel: t('canvas.errorPortQuestion.confirm'),
    cancelLabel: t('canvas.errorPortQuestion.decline'),
  });
  return isConfirmed
    ? { ...node, config: { ...config, [field.name]: true } }
    : null;
}
