import Braces from 'lucide-react-native/icons/braces';
import { useContext, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  listTokens,
  parseTemplate,
  SECRETS_KEY,
  type Token,
} from '../../model/template';
import { listSecretNames } from '../../nodes/web/secretTokens';
import type { Tone } from '../../theme';
import { findTokenSource } from '../../workflow/samples/tokenSources';
import { Highlight, IconButton, TextField } from '../shared';
import { formatExample } from './formatExample';
import { MissingSecretButton } from './tokens/MissingSecretButton';
import { TokenChips } from './tokens/TokenChips';
import { TokenPickerSheet } from './tokens/TokenPickerSheet';
import { TokenScopeContext, type TokenScope } from './tokens/TokenScope';
import { useTokenInsertion } from './tokens/useTokenInsertion';

interface TemplateInputProps {
  value: string;
  onChange(value: string): void;
  label: string;
  example?: string;
  hint?: string;
  error?: string;
  isMultiline?: boolean;
  isCode?: boolean;
  /** For a row of a list: `label` is only announced, and a button replaces the chips. */
  isCompact?: boolean;
}

/** Returns the tone of the token's source, or `null` if `scope` has no such source. */
function getTokenTone(token: Token, scope: TokenScope): Tone | null {
  if (token.key === SECRETS_KEY) {
    return scope.acceptsSecrets ? 'web' : null;
  }
  const source = findTokenSource(scope.sources, token);
  return source ? (source.category ?? 'primary') : null;
}

function describeUnknownToken({ key, name }: Token): string {
  return key === SECRETS_KEY
    ? t('validation.secretNotAllowed')
    : t('forms.tokens.unknown', { name });
}

/** A text input with highlighted tokens, which it offers from the enclosing node form. */
export function TemplateInput({
  value,
  onChange,
  label,
  example,
  hint,
  error,
  isMultiline = false,
  isCode = false,
  isCompact = false,
}: TemplateInputProps): ReactElement {
  const scope = useContext(TokenScopeContext);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { inputProps, insertAtCursor } = useTokenInsertion(value, onChange);
  const unknownToken = listTokens(value).find(
    token => getTokenTone(token, scope) === null,
  );
  const secrets = useStore(useServices().secrets.state);
  const missingSecretName = scope.acceptsSecrets
    ? listSecretNames(value).find(name =>
        secrets.every(secret => secret.name !== name),
      )
    : undefined;

  function renderToken(token: Token, index: number): ReactElement {
    const tone = getTokenTone(token, scope);
    return (
      <Highlight
        key={index}
        tone={tone ?? 'error'}
        isUnderlined={tone === null}
      >
        {token.source}
      </Highlight>
    );
  }

  return (
    <View>
      <TextField
        {...inputProps}
        label={isCompact ? undefined : label}
        aria-label={label}
        placeholder={
          example ? formatExample(example) : t('forms.tokens.placeholder')
        }
        hint={hint}
        error={error ?? (unknownToken && describeUnknownToken(unknownToken))}
        multiline={isMultiline}
        isMono={isCode}
        trailing={
          isCompact && (
            <IconButton
              variant="plain"
              tone="primary"
              icon={Braces}
              label={t('forms.tokens.insertInto', { label })}
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
      >
        {parseTemplate(value).map((part, index) =>
          typeof part === 'string' ? part : renderToken(part, index),
        )}
      </TextField>
      {missingSecretName !== undefined && (
        <MissingSecretButton
          name={missingSecretName}
          urlTemplate={scope.urlTemplate}
        />
      )}
      {!isCompact && (
        <TokenChips
          fieldLabel={label}
          sources={scope.sources}
          onInsert={insertAtCursor}
          onOpenPicker={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <TokenPickerSheet
          fieldLabel={label}
          scope={scope}
          onSelect={token => {
            setIsPickerOpen(false);
            insertAtCursor(token);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
