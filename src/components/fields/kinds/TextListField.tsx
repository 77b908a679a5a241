import Plus from 'lucide-react-native/icons/plus';
import { useContext, useState, type ReactElement } from 'react';
import { t } from '../../../i18n';
import { listStrings } from '../../../model/json';
import { normalizeText } from '../../../model/text';
import { listUpstreamOptions } from '../../../workflow/samples/suggestions';
import {
  AppText,
  Chip,
  ChipRow,
  Field,
  IconButton,
  TextField,
} from '../../shared';
import type { FieldKindProps } from '../fieldProps';
import { formatExample } from '../formatExample';
import { TokenScopeContext } from '../tokens/TokenScope';

function hasItem(items: string[], text: string): boolean {
  return items.some(item => normalizeText(item) === normalizeText(text));
}

/** Chips and an input. The typed text is already the value's last item, so saving keeps it. */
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
  const freeCount = field.maxCount - items.length;
  const options =
    field.shouldOfferUpstreamOptions && freeCount > 0
      ? listUpstreamOptions(sources, items)
      : [];

  function updateList(newItems: string[], newText: string): void {
    const item = newText.trim();
    setItems(newItems);
    setText(newText);
    setIsDuplicateReported(false);
    onChange(
      item === '' || hasItem(newItems, item) ? newItems : [...newItems, item],
    );
  }

  function commitText(): void {
    if (hasItem(items, text)) {
      setIsDuplicateReported(true);
    } else if (text.trim() !== '') {
      updateList([...items, text.trim()], '');
    }
  }

  return (
    <Field
      label={field.label}
      hint={
        freeCount > 0
          ? field.hint
          : t('forms.list.full', { limit: field.maxCount })
      }
      error={
        isDuplicateReported
          ? t('forms.list.duplicate', { item: text.trim() })
          : error
      }
    >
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
      {(freeCount > 0 || text !== '') && (
        <TextField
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
      {options.length > 0 && (
        <ChipRow>
          <AppText variant="caption" tone="muted">
            {t('forms.list.suggested')}
          </AppText>
          {options.map(option => (
            <Chip
              key={option}
              icon={Plus}
              label={option}
              aria-label={t('forms.list.addItem', { item: option })}
              onPress={() => updateList([...items, option], text)}
            />
          ))}
          {options.length > 1 && options.length <= freeCount && (
            <Chip
              tone="primary"
              label={t('forms.list.addAll')}
              onPress={() => updateList([...items, ...options], text)}
            />
          )}
        </ChipRow>
      )}
    </Field>
  );
}
