import fc from 'fast-check';
import {
  createEdge,
  createManualWorkflow,
  createNode,
} from '../../../dev/testing/factories';
import { createValueNode } from '../../../dev/testing/sampleNodes';
import { AppError } from '../../model/appError';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { formatExportFile, parseExportFile } from '../exportFile';

const workflow = createManualWorkflow(
  createValueNode('A'),
  createNode('logic.if', 'Unfinished'),
);
const fileText = formatExportFile([{ ...workflow, lastRunStatus: null }], 0);

function getRefusal(text: string) {
  try {
    parseExportFile(text);
    return null;
  } catch (error) {
    return error instanceof AppError ? getErrorMessage(error) : error;
  }
}

function editFile(edit: (file) => void) {
  const file = JSON.parse(fileText);
  edit(file);
  return JSON.stringify(file);
}

describe('parseExportFile', () => {
  it('reads back an incomplete draft unchanged', () => {
    expect(parseExportFile(fileText)).toEqual([workflow]);
  });

  it.each<[string, (edited) => void, string]>([
    [
      'an unknown node type',
      edited => (edited.nodes[1].type = 'data.magic'),
      'nodes[1].type: “data.magic”',
    ],
    [
      'a config of the wrong shape',
      edited => (edited.nodes[2].config.operator = '>='),
      'nodes[2].config.operator: this should be one of',
    ],
    [
      'a misspelled config property',
      edited => (edited.nodes[2].config.operater = '>'),
      'nodes[2].config.operater: this node has no such setting',
    ],
    [
      'a missing position',
      edited => delete edited.nodes[0].x,
      'nodes[0].x: this is missing',
    ],
    [
      'a reserved label',
      edited => (edited.nodes[1].label = 'now'),
      'nodes[1].label: “now” is reserved',
    ],
    [
      'a duplicate label',
      edited => (edited.nodes[2].label = 'a'),
      'nodes[2].label: two nodes',
    ],
    [
      'a duplicate node id',
      edited => (edited.nodes[2].id = 'A'),
      'nodes[2].id: the id “A”',
    ],
    [
      'an unknown port',
      edited => (edited.edges[0].fromPort = 'true'),
      'edges[0].fromPort: “T” has no “true” output',
    ],
    [
      'a dangling edge',
      edited => (edited.edges[0].toNodeId = 'gone'),
      'edges[0].toNodeId: no node',
    ],
    [
      'a cycle',
      edited => edited.edges.push(createEdge('Unfinished', 'A', 'true')),
      'edges: the connections form a cycle',
    ],
  ])(
    'rejects %s, naming the workflow and the field',
    (_name, editWorkflow, expected) => {
      expect(
        getRefusal(editFile(file => editWorkflow(file.workflows[0]))),
      ).toContain(`Workflow “Test workflow”, ${expected}`);
    },
  );

  it('rejects a newer format version', () => {
    expect(getRefusal(editFile(file => (file.version = 2)))).toMatch(
      /newer version/,
    );
  });

  it('rejects two workflows with one id', () => {
    expect(
      getRefusal(editFile(file => file.workflows.push(file.workflows[0]))),
    ).toMatch(/id: the id .* is used twice/);
  });

  it.each([
    [500, null],
    [501, 'Workflow “Test workflow”, nodes: this is over the limit of 500'],
  ])('answers %i nodes with %s', (nodeCount, expected) => {
    const nodes = Array.from({ length: nodeCount }, (_, index) =>
      createValueNode(`N${index}`),
    );
    expect(
      getRefusal(
        editFile(file =>
          Object.assign(file.workflows[0], { nodes, edges: [] }),
        ),
      ),
    ).toBe(expected);
  });

  it('gives workflows or a typed error whichever property is replaced', () => {
    fc.assert(
      fc.property(
        fc.array(fc.nat(), { minLength: 1, maxLength: 6 }),
        fc.jsonValue({ maxDepth: 2 }),
        (choices, replacement) => {
          const text = editFile(file => {
            let parent = file;
            let key = 'workflows';
            for (const choice of choices) {
              const childKeys =
                typeof parent[key] === 'object'
                  ? Object.keys(parent[key] ?? {})
                  : [];
              if (childKeys.length > 0) {
                parent = parent[key];
                key = childKeys[choice % childKeys.length];
              }
            }
            parent[key] = replacement;
          });
          expect(getRefusal(text)).not.toBeInstanceOf(Error);
        },
      ),
      { seed: 7, numRuns: 500 },
    );
  });
});
