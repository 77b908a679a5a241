import { type JsonObject, type JsonValue } from '../../model/json';
import { readPath } from '../../model/path';
import type { Run } from '../../model/run';
import { NOW_KEY, resolveTemplate, type Token } from '../../model/template';
import { normalizeText } from '../../model/text';
import type { Workflow, WorkflowNode } from '../../model/workflow';
import type {
  NodeCategory,
  OutputField,
  SummaryContext,
} from '../../nodes/definition';
import type { NodeIconName } from '../../nodes/iconNames';
import {
  getConfig,
  getDefinition,
  getVariant,
  getVariantId,
} from '../../nodes/registry';
import { getVariableName } from '../names';
import { sortOutput } from './sortOutput';
import { listUpstreamNodes, type UpstreamNode } from './upstreamNodes';
import { writePath } from './writePath';

/** Something that a token can name: an upstream node, a variable or `now`. */
export interface TokenSource {
  name: string;
  /** `name` in normalized form, as in `Token.key`. */
  key: string;
  /** `null` for `now`, which belongs to no node. */
  category: NodeCategory | null;
  iconName: NodeIconName;
  origin: 'tried' | 'run' | 'truncatedRun' | 'example' | 'variable' | 'now';
  value: JsonValue;
  /** The outputs to suggest, likeliest first. */
  fields: OutputField[];
}

/** What is known about the values of a workflow's nodes. */
export interface SampleData {
  /** The output of each node's latest Try it, by node id. */
  triedOutputs: ReadonlyMap<string, JsonObject>;
  latestRun: Run | null;
  /** The trigger payload that the user last entered for a test. */
  samplePayload: JsonObject | null;
  summaryContext: SummaryContext;
  nowValue: JsonObject;
}

type Sample = Pick<TokenSource, 'origin' | 'value'>;

function findRunSample(
  run: Run | null,
  nodeId: string,
  status: 'ok' | 'error',
): Sample | undefined {
  const step = run?.steps.find(
    other => other.nodeId === nodeId && other.status === status,
  );
  return (
    step && {
      origin: step.isTruncated ? 'truncatedRun' : 'run',
      value: step.output,
    }
  );
}

function getSuccessSample(node: WorkflowNode, data: SampleData): Sample {
  const triedOutput = data.triedOutputs.get(node.id);
  if (triedOutput) {
    return { origin: 'tried', value: triedOutput };
  }
  const runSample = findRunSample(data.latestRun, node.id, 'ok');
  if (runSample) {
    return runSample;
  }
  const { trigger } = getDefinition(node.type);
  return {
    origin: 'example',
    value: trigger
      ? (data.samplePayload ??
        trigger.createSamplePayload(getConfig(node), data.summaryContext))
      : {},
  };
}

/** Adds the example of each of `fields` that `value` lacks. */
function addExamples(value: JsonValue, fields: OutputField[]): JsonValue {
  return fields.reduce(
    (result, { path, example }) =>
      readPath(result, path) === undefined
        ? writePath(result, path, example)
        : result,
    value,
  );
}

function createNodeSource(
  { node, canSucceed, fields }: UpstreamNode,
  data: SampleData,
): TokenSource {
  const definition = getDefinition(node.type);
  const sample: Sample = canSucceed
    ? getSuccessSample(node, data)
    : (findRunSample(data.latestRun, node.id, 'error') ?? {
        origin: 'example',
        value: {},
      });
  return {
    name: node.label,
    key: normalizeText(node.label),
    category: definition.category,
    iconName: getVariant(node.type, getVariantId(node)).iconName,
    origin: sample.origin,
    value: sortOutput(addExamples(sample.value, fields), fields),
    fields,
  };
}

/** The variable `name` holds the node's `value` output, and takes over its fields. */
function listNodeAndVariableSources(
  nodeSource: TokenSource,
  name: string,
): TokenSource[] {
  const value = readPath(nodeSource.value, ['value']);
  if (name === '' || value === undefined) {
    return [nodeSource];
  }
  const fields = nodeSource.fields
    .filter(({ path }) => path[0] === 'value')
    .map(field => ({ ...field, path: field.path.slice(1) }));
  const key = normalizeText(name);
  return [
    { ...nodeSource, name, key, origin: 'variable', value, fields },
    { ...nodeSource, fields: [] },
  ];
}

/** Lists what the tokens of node `nodeId` can name, nearest first and `now` last. */
export function listTokenSources(
  workflow: Workflow,
  nodeId: string,
  data: SampleData,
): TokenSource[] {
  const sourcesByKey = new Map<string, TokenSource>();
  for (const upstreamNode of listUpstreamNodes(workflow, nodeId)) {
    const sources = listNodeAndVariableSources(
      createNodeSource(upstreamNode, data),
      getVariableName(upstreamNode.node),
    );
    // A variable that several nodes set has the value of the nearest.
    for (const source of sources) {
      if (!sourcesByKey.has(source.key)) {
        sourcesByKey.set(source.key, source);
      }
    }
  }
  return [
    ...sourcesByKey.values(),
    {
      name: NOW_KEY,
      key: NOW_KEY,
      category: null,
      iconName: 'alarm-clock',
      origin: 'now',
      value: data.nowValue,
      fields: [],
    },
  ];
}

export function findTokenSource(
  sources: readonly TokenSource[],
  { key }: Pick<Token, 'key'>,
): TokenSource | undefined {
  return sources.find(source => source.key === key);
}

export function readSample(
  sources: readonly TokenSource[],
  token: Pick<Token, 'key' | 'path'>,
): JsonValue | undefined {
  return readPath(findTokenSource(sources, token)?.value, token.path);
}

/** Resolves `template` as a step would: a sole token keeps its type. */
export function resolveSample(
  sources: readonly TokenSource[],
  template: string,
): JsonValue {
  return resolveTemplate(template, token => readSample(sources, token));
}
