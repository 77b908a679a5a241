import Plus from 'lucide-react-native/icons/plus';
import { useContext, useState, type ReactElement } from 'react';
import { t } from '../../../i18n';
import { listStrings } from '../../../model/json';
import { normalizeText } from '../../../model/text';
import { listUpstreamOptions } from '../../../workflow/samples/suggestions';
import { Chip, ChipRow, Field, IconButton, TextField } from '../../shared';
import type { FieldKindProps } from '../fieldProps';
import { formatExample } from '../formatExample';
import { SuggestionChips } from '../SuggestionChips';
import { TokenScopeContext } from '../tokens/TokenScope';

function hasItem(items: string[], text: string): boolean {
  return items.some(item => normalizeText(item) === normalizeText(text));
}

/** Chips and an input. The typed text is already part of the value, so saving keeps it. */
export function TextListField({
  field,
  value,
  onChange,
  error,
}: FieldKindProps<'textList'>): ReactElement {
  const { sources } = useContext(TokenScopeContext);
  const [items, setItems] = useState(() => listStrings(value));
  const [text, setText] = useState('');
  const [isDuplicateReported, setIsDuplicateReported] = useState(false);
  const remainingItemCount = field.maxCount - items.length;
  const options =
    field.shouldOfferUpstreamOptions && remainingItemCount > 0
      ? listUpstreamOptions(sources, items)
      : [];

  /** Returns `baseItems`, followed by the items of `typedText` that it lacks. */
  function appendItems(baseItems: string[], typedText: string): string[] {
    const newItems = [...baseItems];
    const parts = field.isCommaSeparated ? typedText.split(',') : [typedText];
    for (const part of parts) {
      if (part.trim() !== '' && !hasItem(newItems, part)) {
        newItems.push(part.trim());
      }
    }
    return newItems;
  }

  function updateList(newItems: string[], newText: string): void {
    setItems(newItems);
    setText(newText);
    setIsDuplicateReported(false);
    onChange(appendItems(newItems, newText));
  }

  function commitText(): void {
    if (hasItem(items, text)) {
      setIsDuplicateReported(true);
    } else {
      updateList(appendItems(items, text), '');
    }
  }

  const hasInput = remainingItemCount > 0 || text !== '';
  const messages = {
    hint:
      remainingItemCount > 0
        ? field.hint
        : t('forms.list.full', { limit: field.maxCount }),
    error: isDuplicateReported
      ? t('forms.list.duplicate', { item: text.trim() })
      : error,
  };
  return (
    <Field label={field.label} {...(!hasInput && messages)}>
      {items.length > 0 && (
        <ChipRow>
          {items.map((item, index) => (
            <Chip
              key={`${index}/${item}`}
              variant="removable"
              label={item}
              onPress={() =>
                updateList(
                  items.filter((_, itemIndex) => itemIndex !== index),
                  text,
                )
              }
            />
          ))}
        </ChipRow>
      )}
      {hasInput && (
        <TextField
          {...messages}
          aria-label={field.label}
          placeholder={
            items.length > 0
              ? t('forms.list.addAnother')
              : formatExample(field.example)
          }
          returnKeyType="done"
          submitBehavior="submit"
          value={text}
          onChangeText={newText => updateList(items, newText)}
          onSubmitEditing={commitText}
          trailing={
            <IconButton
              variant="plain"
              tone="primary"
              icon={Plus}
              label={t('forms.list.addTo', { label: field.label })}
              isDisabled={text.trim() === ''}
              onPress={commitText}
            />
          }
        />
      )}
      <SuggestionChips
        items={options}
        getLabel={option => option}
        onAdd={option => updateList([...items, option], text)}
      >
        {options.length > 1 && options.length <= remainingItemCount && (
          <Chip
            tone="primary"
            label={t('forms.list.addAll')}
            onPress={() => updateList([...items, ...options], text)}
          />
        )}
      </SuggestionChips>
    </Field>
  );
}
