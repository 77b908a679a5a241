import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import type { Port, Workflow, WorkflowNode } from '../../model/workflow';
import { getOutputPorts } from '../../nodes/registry';
import { listValidTargets } from '../../workflow/edits/edgeEdits';
import { Button, Chip, ChipRow, Field } from '../shared';
import type { EditorCommands } from './editorCommands';
import { NodeListSheet } from './NodeListSheet';

interface ConnectSheetProps {
  workflow: Workflow;
  node: WorkflowNode;
  commands: EditorCommands;
  onClose(): void;
}

/** Connects a port of `node` without a drag. */
export function ConnectSheet({
  workflow,
  node,
  commands,
  onClose,
}: ConnectSheetProps): ReactElement {
  const ports = getOutputPorts(node);
  const [fromPort, setFromPort] = useState<Port>(ports[0]?.id ?? 'out');
  const source = { fromNodeId: node.id, fromPort };
  return (
    <NodeListSheet
      title={t('canvas.connect.title')}
      subtitle={t('canvas.connect.from', { label: node.label })}
      emptyMessage={t('canvas.connect.noTargets')}
      onClose={onClose}
      items={listValidTargets(workflow, source).map(target => ({
        node: target,
        onPress: () => commands.onConnect(source, target.id),
      }))}
      toolbar={
        ports.length > 1 && (
          <Field label={t('canvas.connect.output')}>
            <ChipRow
              isScrollable
              role="radiogroup"
              aria-label={t('canvas.connect.output')}
            >
              {ports.map(({ id, label }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={label}
                  isSelected={id === fromPort}
                  onPress={() => setFromPort(id)}
                />
              ))}
            </ChipRow>
          </Field>
        )
      }
      footer={
        <Button
          variant="outline"
          icon={Plus}
          label={t('canvas.connect.newNode')}
          onPress={() => commands.onAddAfter(source)}
        />
      }
    />
  );
}
