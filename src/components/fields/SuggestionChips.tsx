import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { t } from '../../i18n';
import { AppText, Chip, ChipRow } from '../shared';

interface SuggestionChipsProps<Item> {
  items: readonly Item[];
  getLabel(item: Item): string;
  onAdd(item: Item): void;
  /** Precedes the chips. */
  children?: ReactNode;
}

/** Entries that one tap adds to a list. Renders nothing without `items`. */
export function SuggestionChips<Item>({
  items,
  getLabel,
  onAdd,
  children,
}: SuggestionChipsProps<Item>): ReactElement | null {
  if (items.length === 0) {
    return null;
  }
  return (
    <ChipRow isScrollable>
      <AppText variant="caption" tone="muted">
        {t('forms.list.suggested')}
      </AppText>
      {children}
      {items.map((item, index) => (
        <Chip
          key={index}
          icon={Plus}
          label={getLabel(item)}
          aria-label={t('forms.list.addItem', { item: getLabel(item) })}
          onPress={() => onAdd(item)}
        />
      ))}
    </ChipRow>
  );
}
