import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSummaryContext } from '../../hooks/useSummaryContext';
import { t } from '../../i18n';
import { normalizeText } from '../../model/text';
import type { WorkflowNode } from '../../model/workflow';
import { getConfig, getDefinition, getVariantId } from '../../nodes/registry';
import { spacing } from '../../theme';
import { NodeIconBadge } from '../nodes/NodeIconBadge';
import {
  AppText,
  getRowPosition,
  ListRow,
  SearchField,
  Sheet,
} from '../shared';

interface NodeListItem {
  node: WorkflowNode;
  /** The node's label by default. */
  title?: string;
  /** The card's summary by default. */
  description?: string;
  onPress(): void;
}

interface NodeListSheetProps {
  title: string;
  subtitle?: string;
  toolbar?: ReactNode;
  footer?: ReactNode;
  items: NodeListItem[];
  emptyMessage?: string;
  onClose(): void;
}

const MIN_SEARCHABLE_ITEM_COUNT = 7;

/** Picks one of the workflow's nodes. Picking calls `onClose`, then the item's `onPress`. */
export function NodeListSheet({
  toolbar,
  items,
  emptyMessage,
  onClose,
  ...sheetProps
}: NodeListSheetProps): ReactElement {
  const summaryContext = useSummaryContext();
  const [query, setQuery] = useState('');
  const matches = items.filter(({ node }) =>
    normalizeText(node.label).includes(normalizeText(query)),
  );
  const isSearchable =
    items.length >= MIN_SEARCHABLE_ITEM_COUNT || query !== '';

  function renderItem({
    item: { node, title = node.label, description, onPress },
    index,
  }: {
    item: NodeListItem;
    index: number;
  }): ReactElement {
    const variantId = getVariantId(node);
    return (
      <ListRow
        title={title}
        subtitle={
          description ??
          getDefinition(node.type).getSummary(getConfig(node), summaryContext)
        }
        leading={<NodeIconBadge type={node.type} variantId={variantId} />}
        position={getRowPosition(index, matches.length)}
        onPress={() => {
          onClose();
          onPress();
        }}
      />
    );
  }

  return (
    <Sheet
      {...sheetProps}
      isOpen
      body="list"
      onRequestClose={onClose}
      toolbar={
        <>
          {isSearchable && (
            <SearchField
              placeholder={t('canvas.searchNodes')}
              value={query}
              onChangeText={setQuery}
            />
          )}
          {toolbar}
        </>
      }
    >
      <FlashList
        data={matches}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText tone="muted" style={styles.empty}>
            {items.length > 0 ? t('canvas.noMatches') : emptyMessage}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  empty: { padding: spacing.xl, textAlign: 'center' },
});
