import {
  createManualWorkflow,
  createNode,
} from '../../../dev/testing/factories';
import type { JsonObject } from '../../model/json';
import { workflowSchema } from '../../workflow/workflowSchema';
import { getConfig } from '../registry';

it.each<[string, JsonObject, JsonObject]>([
  ['device.notify', { title: 5, text: true }, { title: '5', text: 'true' }],
  ['http.request', { method: 'post' }, { method: 'POST' }],
  [
    'http.request',
    { headers: null, timeoutMs: null },
    { headers: {}, timeoutMs: 15_000 },
  ],
  [
    'http.request',
    { body: { a: '{{T["b.c"]}}' } },
    { body: '{\n  "a": "{{T["b.c"]}}"\n}' },
  ],
  ['json.parse', { source: [7], path: 0 }, { source: '[\n  7\n]', path: '0' }],
  ['store.query', { filter: [{ value: null }] }, { filter: [{ value: '' }] }],
  ['store.insert', { values: { note: null } }, { values: { note: null } }],
])('imports a hand-written %s config %j', (type, config, expectedConfig) => {
  const { nodes } = workflowSchema.parse(
    createManualWorkflow(createNode(type, 'Node', config)),
  );
  expect(getConfig(nodes[1]!)).toMatchObject(expectedConfig);
});
