import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import type { Workflow } from '../../model/workflow';
import { isTriggerNode } from '../../nodes/registry';
import { NodeIconBadge } from '../nodes/NodeIconBadge';
import { IconBadge } from '../shared';

interface TriggerBadgeProps {
  workflow: Workflow;
  /** Diameter in dp. */
  size?: number;
}

export function TriggerBadge({
  workflow,
  size,
}: TriggerBadgeProps): ReactElement {
  const trigger = workflow.nodes.find(isTriggerNode);
  return trigger ? (
    <NodeIconBadge type={trigger.type} size={size} />
  ) : (
    <IconBadge icon={CircleDashed} tone="muted" size={size} />
  );
}
