import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { normalizeText } from '../../model/text';
import type { NodeCategory, NodeVariant } from '../../nodes/definition';
import { NODE_DEFINITIONS } from '../../nodes/registry';
import { spacing } from '../../theme';
import { NodeIconBadge } from '../nodes/NodeIconBadge';
import {
  AppText,
  Card,
  Chip,
  ChipRow,
  EmptyState,
  SearchField,
  Section,
  Sheet,
} from '../shared';

interface NodePaletteProps {
  subtitle?: string;
  /** The categories to offer, in order. */
  categories: readonly NodeCategory[];
  /** Moves the triggers to the end of the list. Their chip stays first. */
  hasTrigger: boolean;
  initialCategory?: NodeCategory;
  onSelect(type: string, variantId: string): void;
  onClose(): void;
}

type PaletteEntry = NodeVariant & { type: string };

/** Lists the entries of `category` in which every word of `query` occurs. */
function findEntries(category: NodeCategory, query: string): PaletteEntry[] {
  const words = normalizeText(query).split(/\s+/);
  const categoryName = t(`canvas.categories.${category}`);
  return NODE_DEFINITIONS.filter(definition => definition.category === category)
    .flatMap(definition =>
      definition
        .getVariants()
        .map(variant => ({ ...variant, type: definition.type })),
    )
    .filter(({ title, description, keywords }) => {
      const text = normalizeText(
        `${title} ${description} ${keywords} ${categoryName}`,
      );
      return words.every(word => text.includes(word));
    });
}

export function NodePalette({
  subtitle,
  categories,
  hasTrigger,
  initialCategory,
  onSelect,
  onClose,
}: NodePaletteProps): ReactElement {
  const [query, setQuery] = useState('');
  const [selectedCategory, setSelectedCategory] = useState(initialCategory);
  const getRank = (category: NodeCategory): number =>
    Number(hasTrigger && category === 'trigger');
  const sections = (selectedCategory ? [selectedCategory] : [...categories])
    .sort((first, second) => getRank(first) - getRank(second))
    .map(category => ({ category, entries: findEntries(category, query) }))
    .filter(({ entries }) => entries.length > 0);

  const toolbar = (
    <>
      <SearchField
        placeholder={t('canvas.searchNodes')}
        value={query}
        onChangeText={text => {
          setQuery(text);
          setSelectedCategory(undefined);
        }}
      />
      <ChipRow
        isScrollable
        role="radiogroup"
        aria-label={t('canvas.palette.category')}
      >
        {[undefined, ...categories].map(category => (
          <Chip
            key={category ?? 'all'}
            role="radio"
            label={t(`canvas.categories.${category ?? 'all'}`)}
            isSelected={category === selectedCategory}
            onPress={() => {
              setQuery('');
              setSelectedCategory(category);
            }}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Sheet
      isOpen
      size="tall"
      title={t('canvas.addNode')}
      subtitle={subtitle}
      toolbar={toolbar}
      onRequestClose={onClose}
    >
      {sections.map(({ category, entries }) => (
        <Section key={category} title={t(`canvas.categories.${category}`)}>
          <View style={styles.grid}>
            {entries.map(({ type, id, title, description }) => (
              <View key={`${type}/${id}`} style={styles.cell}>
                <Card
                  variant="inset"
                  aria-label={title}
                  accessibilityHint={description}
                  onPress={() => {
                    onClose();
                    onSelect(type, id);
                  }}
                  style={styles.tile}
                >
                  <NodeIconBadge type={type} variantId={id} />
                  <AppText variant="bodyStrong" style={styles.title}>
                    {title}
                  </AppText>
                  <AppText variant="caption" tone="muted">
                    {description}
                  </AppText>
                </Card>
              </View>
            ))}
          </View>
        </Section>
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon={SearchX}
          tone="muted"
          title={t('canvas.noMatches')}
          message={t('canvas.palette.noMatchesHint')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  tile: { flexGrow: 1 },
  title: { marginTop: spacing.sm },
});
