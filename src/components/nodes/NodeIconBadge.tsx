import type { ReactElement } from 'react';
import { getDefinition, getVariant } from '../../nodes/registry';
import { IconBadge } from '../shared';
import { NODE_ICONS } from './nodeIcons';

interface NodeIconBadgeProps {
  type: string;
  /** The palette entry, such as an AI mode; the type's first by default. */
  variantId?: string;
  /** Diameter in dp. */
  size?: number;
}

/** The icon of a node type, in the color of its category. */
export function NodeIconBadge({
  type,
  variantId,
  size,
}: NodeIconBadgeProps): ReactElement {
  return (
    <IconBadge
      icon={NODE_ICONS[getVariant(type, variantId).iconName]}
      tone={getDefinition(type).category}
      size={size}
    />
  );
}
