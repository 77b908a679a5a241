import { memo, type ReactElement } from 'react';
import { View, type AccessibilityActionInfo } from 'react-native';
import { shallow } from 'zustand/shallow';
import { t } from '../../i18n';
import type { WorkflowNode } from '../../model/workflow';
import type { SummaryContext } from '../../nodes/definition';
import {
  getConfig,
  getDefinition,
  getVariantId,
  isTriggerNode,
} from '../../nodes/registry';
import { getTint, radii, spacing, useTheme } from '../../theme';
import { CARD_HEIGHT, getCardLayout } from '../../workflow/layout/cardLayout';
import { NodeIconBadge } from '../nodes/NodeIconBadge';
import { AppText } from '../shared';
import type { CanvasHandlers, NodeAction } from './canvasEvents';
import type { CardStatus } from './cardStatus';
import { createThemedStyles } from './createThemedStyles';
import type { VisiblePort } from './geometry/scene';
import { CARD_BORDER_WIDTH, PortMarker } from './PortMarker';

interface NodeCardProps {
  node: WorkflowNode;
  ports: VisiblePort[];
  status: CardStatus | undefined;
  isSelected: boolean;
  /** True while a copy of the card follows the finger. */
  isHidden: boolean;
  summaryContext: SummaryContext;
  onAction: CanvasHandlers['onNodeAction'];
}

/** The card's height is fixed; beyond this, users enlarge it by zooming. */
const MAX_FONT_SCALE = 1.3;
const INPUT_PORT_SIZE = 10;
const BADGE_SIZE = 20;
/** `activate` and `longpress` are Android's standard actions. */
const NODE_ACTIONS_BY_NAME: Record<string, NodeAction> = {
  activate: 'open',
  longpress: 'menu',
  connect: 'connect',
  duplicate: 'duplicate',
  delete: 'delete',
};

/** Translated once for all cards. */
let accessibilityActions: AccessibilityActionInfo[] | undefined;

function getAccessibilityActions(): AccessibilityActionInfo[] {
  accessibilityActions ??= [
    { name: 'activate', label: t('common.edit') },
    { name: 'longpress', label: t('common.moreOptions') },
    { name: 'connect', label: t('canvas.menu.connect') },
    { name: 'duplicate', label: t('common.duplicate') },
    { name: 'delete', label: t('common.delete') },
  ];
  return accessibilityActions;
}

function StatusBadge({ tone, badge: Badge }: CardStatus): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
      {typeof Badge === 'number' ? (
        <AppText variant="caps" tone="onPrimary" allowFontScaling={false}>
          {Badge}
        </AppText>
      ) : (
        <Badge size={12} strokeWidth={3} color={colors.onPrimary} />
      )}
    </View>
  );
}

function NodeCardContent({
  node,
  ports,
  status,
  isSelected,
  isHidden,
  summaryContext,
  onAction,
}: NodeCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const definition = getDefinition(node.type);
  const { width, isBranching } = getCardLayout(node);
  const summary =
    status?.message || definition.getSummary(getConfig(node), summaryContext);
  const isProblem = status?.tone === 'error' || status?.tone === 'warning';

  return (
    <View
      accessible
      role="button"
      aria-label={[node.label, status?.label, summary]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={getAccessibilityActions()}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onAction(node.id, NODE_ACTIONS_BY_NAME[actionName] ?? 'open')
      }
      testID={`node-${node.label}`}
      style={[
        styles.card,
        { left: node.x, top: node.y, width },
        status &&
          status.tone !== 'muted' && { borderColor: colors[status.tone] },
        isSelected && styles.selected,
        isHidden && styles.hidden,
      ]}
    >
      <NodeIconBadge
        type={node.type}
        variantId={getVariantId(node)}
        size={32}
      />
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {node.label}
        </AppText>
        <AppText
          variant="caption"
          tone={isProblem ? status.tone : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.summary}
        >
          {summary}
        </AppText>
      </View>
      {!isTriggerNode(node) && <View style={styles.inputPort} />}
      {ports.map(port => (
        <PortMarker
          key={port.id}
          port={port}
          defaultTone={definition.category}
          isBranching={isBranching}
        />
      ))}
      {status && <StatusBadge {...status} />}
    </View>
  );
}

/** `ports` and `status` are rebuilt on each edit, so they compare by value. */
function arePropsEqual(previous: NodeCardProps, next: NodeCardProps): boolean {
  return (
    previous.node === next.node &&
    previous.isSelected === next.isSelected &&
    previous.isHidden === next.isHidden &&
    previous.summaryContext === next.summaryContext &&
    previous.onAction === next.onAction &&
    shallow(previous.status, next.status) &&
    previous.ports.length === next.ports.length &&
    previous.ports.every(
      (port, index) => port.hasAddButton === next.ports[index]?.hasAddButton,
    )
  );
}

export const NodeCard = memo(NodeCardContent, arePropsEqual);

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    position: 'absolute',
    height: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderWidth: CARD_BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 3px ${getTint(colors.primary).borderColor}`,
  },
  hidden: { opacity: 0 },
  text: { flex: 1 },
  // At `MAX_FONT_SCALE`, the two lines still clear the ports.
  label: { lineHeight: 18 },
  summary: { lineHeight: 16 },
  inputPort: {
    position: 'absolute',
    left: '50%',
    top: -INPUT_PORT_SIZE / 2 - CARD_BORDER_WIDTH,
    marginLeft: -INPUT_PORT_SIZE / 2,
    width: INPUT_PORT_SIZE,
    height: INPUT_PORT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.edge,
  },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -6,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
