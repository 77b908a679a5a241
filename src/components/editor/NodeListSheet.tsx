import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { normalizeText } from '../../model/text';
import type { WorkflowNode } from '../../model/workflow';
import { getVariant, getVariantId } from '../../nodes/registry';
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
  /** The name of the node's type by default. */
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
  const [query, setQuery] = useState('');
  const matches = items.filter(({ node }) =>
    normalizeText(node.label).includes(normalizeText(query)),
  );
  const isSearchable =
    items.length >= MIN_SEARCHABLE_ITEM_COUNT || query !== '';

  function renderItem({
    item: { node, description, onPress },
    index,
  }: {
    item: NodeListItem;
    index: number;
  }): ReactElement {
    const variantId = getVariantId(node);
    return (
      <ListRow
        title={node.label}
        subtitle={description ?? getVariant(node.type, variantId).title}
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
