import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSummaryContext } from '../../hooks/useSummaryContext';
import { t } from '../../i18n';
import { normalizeText } from '../../model/text';
import type { WorkflowNode } from '../../model/workflow';
import { getConfig, getDefinition, getVariantId } from '../../nodes/registry';
import { spacing } from '../../theme';
import { NodeIconBadge } from '../nodes/NodeIconBadge';
import {
  AppText,
  EmptyState,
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

  // A short list gets a sheet of its own height.
  if (!isSearchable) {
    return (
      <Sheet {...sheetProps} isOpen toolbar={toolbar} onRequestClose={onClose}>
        {items.length === 0 ? (
          <AppText tone="muted">{emptyMessage}</AppText>
        ) : (
          <View>
            {items.map((item, index) => (
              <Fragment key={index}>{renderItem({ item, index })}</Fragment>
            ))}
          </View>
        )}
      </Sheet>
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
          <SearchField
            placeholder={t('canvas.searchNodes')}
            value={query}
            onChangeText={setQuery}
          />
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
          <EmptyState
            icon={SearchX}
            tone="muted"
            title={t('canvas.noMatches')}
            message={t('forms.noMatchingNodesHint')}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.xs },
});
