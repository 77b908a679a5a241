import {
  isJsonObject,
  parseJson,
  type JsonObject,
  type JsonValue,
} from '../../model/json';
import { formatPath, type Path } from '../../model/path';
import { NOW_KEY, SECRETS_KEY, type Token } from '../../model/template';
import type { WorkflowNode } from '../../model/workflow';
import { listNodeTokens } from '../validateTokens';
import { readSample, type TokenSource } from './tokenSources';
import { writePath } from './writePath';

/** The value that one of a node's tokens has in Try it. */
export interface TrySample {
  id: string;
  /** The source's name and the path, such as "Alert · text". */
  label: string;
  key: string;
  path: Path;
  value: JsonValue | undefined;
}

/** The text that the user typed over a sample, by sample id. */
export type SampleEdits = Readonly<Record<string, string>>;

/** The `length` of a text or a list is derived, so its sample is the text or the list. */
function getSamplePath(sources: readonly TokenSource[], token: Token): Path {
  const parentPath = token.path.slice(0, -1);
  const isDerived =
    token.path.at(-1) === 'length' &&
    !isJsonObject(readSample(sources, { key: token.key, path: parentPath }));
  return isDerived ? parentPath : token.path;
}

/** Lists one sample per distinct token of `node`, apart from `now` and secrets. */
export function listTrySamples(
  node: WorkflowNode,
  sources: readonly TokenSource[],
): TrySample[] {
  const samples = listNodeTokens(node)
    .filter(({ key }) => key !== NOW_KEY && key !== SECRETS_KEY)
    .map(token => {
      const { key, name } = token;
      const path = getSamplePath(sources, token);
      return {
        id: JSON.stringify([key, ...path]),
        label: [name, formatPath(path)].filter(Boolean).join(' · '),
        key,
        path,
        value: readSample(sources, { key, path }),
      };
    });
  return [...new Map(samples.map(sample => [sample.id, sample])).values()];
}

/** Text stays text; in place of any other type, text that is valid JSON is parsed. */
function parseEdit(text: string, original: JsonValue | undefined): JsonValue {
  if (original === undefined || typeof original === 'string') {
    return text;
  }
  try {
    return parseJson(text);
  } catch {
    return text;
  }
}

/** Returns what the node's tokens resolve from, by normalized source name. */
export function createTryValues(
  sources: readonly TokenSource[],
  samples: readonly TrySample[],
  edits: SampleEdits,
): JsonObject {
  const values = new Map(sources.map(({ key, value }) => [key, value]));
  // An edit of a nested value applies on top of an edit of its parent.
  const outermostFirst = [...samples].sort(
    (first, second) => first.path.length - second.path.length,
  );
  for (const { id, key, path, value } of outermostFirst) {
    const text = edits[id];
    if (text !== undefined) {
      values.set(key, writePath(values.get(key), path, parseEdit(text, value)));
    }
  }
  return Object.fromEntries(values);
}
