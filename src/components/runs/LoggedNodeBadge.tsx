import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ComponentProps, ReactElement } from 'react';
import { findDefinition } from '../../nodes/registry';
import { NodeIconBadge } from '../nodes/NodeIconBadge';
import { IconBadge } from '../shared';

/** A node's icon in a stored run, which may name a type that this version lacks. */
export function LoggedNodeBadge(
  props: ComponentProps<typeof NodeIconBadge>,
): ReactElement {
  return findDefinition(props.type) ? (
    <NodeIconBadge {...props} />
  ) : (
    <IconBadge icon={CircleDashed} tone="muted" size={props.size} />
  );
}
