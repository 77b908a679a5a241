import { useState } from 'react';
import { t } from '../../../i18n';
import { toAppError } from '../../../model/appError';
import {
  isJsonObject,
  parseJson,
  type JsonObject,
  type JsonValue,
} from '../../../model/json';
import { getErrorMessage } from '../../../i18n/getErrorMessage';

export interface PayloadDraft {
  /** The last valid payload. */
  payload: JsonObject;
  /** The JSON editor's text, once the user has typed in it. */
  typedJson: string | null;
  /** Why `typedJson` is not a payload. */
  jsonError: string | undefined;
  isEdited: boolean;
  setPayload(payload: JsonObject): void;
  setProperty(name: string, value: JsonValue): void;
  setTypedJson(text: string): void;
}

type DraftState = Pick<PayloadDraft, 'payload' | 'typedJson' | 'jsonError'>;

function createState(payload: JsonObject): DraftState {
  return { payload, typedJson: null, jsonError: undefined };
}

function applyTypedJson(
  { payload }: DraftState,
  typedJson: string,
): DraftState {
  try {
    const value = parseJson(typedJson);
    return isJsonObject(value)
      ? { payload: value, typedJson, jsonError: undefined }
      : { payload, typedJson, jsonError: t('runs.sample.notAnObject') };
  } catch (error) {
    // The parser's own message is technical, and repeats the text.
    const jsonError =
      toAppError(error).code === 'engine.invalidJson'
        ? t('runs.sample.invalidJson')
        : getErrorMessage(error);
    return { payload, typedJson, jsonError };
  }
}

export function usePayloadDraft(initialPayload: JsonObject): PayloadDraft {
  const [initialState] = useState(() => createState(initialPayload));
  const [state, setState] = useState(initialState);
  return {
    ...state,
    isEdited: state !== initialState,
    setPayload: payload => setState(createState(payload)),
    setProperty: (name, value) =>
      setState(({ payload }) => createState({ ...payload, [name]: value })),
    setTypedJson: text => setState(previous => applyTypedJson(previous, text)),
  };
}
