import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Workflow } from '../../model/workflow';
import { getDefinition, getVariant, getVariantId } from '../../nodes/registry';
import { spacing, useTheme } from '../../theme';
import { sortNodes } from '../../workflow/sortNodes';
import { NODE_ICONS } from '../nodes/nodeIcons';
import { AppText } from '../shared';

const MAX_ICON_COUNT = 6;
const ICON_SIZE = 16;

/** The icons of a workflow's first nodes, in execution order. Decorative. */
export function NodeIconRow({
  workflow,
}: {
  workflow: Workflow;
}): ReactElement {
  const { colors } = useTheme();
  const nodes = sortNodes(workflow);
  const hiddenCount = nodes.length - MAX_ICON_COUNT;
  return (
    <View aria-hidden style={styles.row}>
      {nodes.slice(0, MAX_ICON_COUNT).map((node, index) => {
        const Icon =
          NODE_ICONS[getVariant(node.type, getVariantId(node)).iconName];
        return (
          <Fragment key={index}>
            {index > 0 && (
              <View style={[styles.link, { backgroundColor: colors.edge }]} />
            )}
            <Icon
              size={ICON_SIZE}
              color={colors[getDefinition(node.type).category]}
            />
          </Fragment>
        );
      })}
      {hiddenCount > 0 && (
        <AppText variant="monoSmall" tone="muted">
          +{hiddenCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  link: { width: 10, height: 1 },
});
