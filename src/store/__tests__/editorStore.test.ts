import fc from 'fast-check';
import {
  createManualWorkflow,
  createWorkflow,
} from '../../../dev/testing/factories';
import { createValueNode } from '../../../dev/testing/sampleNodes';
import { runWorkflow, startApp } from '../../../dev/testing/testApp';
import { AppError } from '../../model/appError';
import { createId } from '../../model/id';
import type { Workflow } from '../../model/workflow';
import { getOutputPorts, NODE_DEFINITIONS } from '../../nodes/registry';
import {
  addNodeAfter,
  connectNodes,
  deleteEdge,
  insertNode,
} from '../../workflow/edits/edgeEdits';
import {
  addNode,
  createNodeFromVariant,
  deleteNode,
  duplicateNode,
  moveNode,
} from '../../workflow/edits/nodeEdits';
import { updateNode } from '../../workflow/edits/updateNode';
import { autoLayout } from '../../workflow/layout/autoLayout';
import { getCardRect } from '../../workflow/layout/cardLayout';
import { workflowSchema } from '../../workflow/workflowSchema';
import {
  createEditorStore,
  hasUnsavedChanges,
  type EditorStore,
} from '../editorStore';

const SAVED = createManualWorkflow(createValueNode('A'));

function moveNodeA(store: EditorStore, x: number) {
  store.getState().applyEdit(draft => moveNode(draft, 'A', { x, y: 0 }));
}

describe('history', () => {
  it('records no entry for an edit that changes nothing', () => {
    const store = createEditorStore(SAVED);
    moveNodeA(store, 3);
    expect(store.getState().undoStack).toEqual([]);
  });

  it('drops the redo entries on a new edit', () => {
    const store = createEditorStore(SAVED);
    moveNodeA(store, 20);
    store.getState().undo();
    moveNodeA(store, 40);
    store.getState().redo();
    expect(store.getState().draft.nodes[1]?.x).toBe(40);
  });
});

describe('hasUnsavedChanges', () => {
  it('is false again after an opposite edit', () => {
    const store = createEditorStore(SAVED);
    moveNodeA(store, 20);
    expect(hasUnsavedChanges(store.getState(), SAVED)).toBe(true);
    moveNodeA(store, -20);
    expect(hasUnsavedChanges(store.getState(), SAVED)).toBe(false);
  });

  it('is false for an untouched blank draft', () => {
    expect(
      hasUnsavedChanges(
        createEditorStore(createWorkflow([])).getState(),
        undefined,
      ),
    ).toBe(false);
  });

  it('is true for a template that was never saved', () => {
    expect(
      hasUnsavedChanges(createEditorStore(SAVED).getState(), undefined),
    ).toBe(true);
  });
});

describe('the test run', () => {
  async function createTrackingStore() {
    const app = await startApp();
    const store = createEditorStore(SAVED);
    app.runs.subscribe(store.getState().trackRun);
    const startTestRun = () =>
      app.runs.startRun({
        workflow: SAVED,
        triggerPayload: {},
        origin: 'test',
      });
    return { app, store, startTestRun };
  }

  it('is kept until the next edit', async () => {
    const { app, store, startTestRun } = await createTrackingStore();
    await app.runs.waitForRun(await startTestRun());
    expect(store.getState().testRun?.status).toBe('succeeded');
    moveNodeA(store, 20);
    expect(store.getState().testRun).toBeNull();
  });

  it('does not come back when it progresses after an edit', async () => {
    const { app, store, startTestRun } = await createTrackingStore();
    const run = await app.runs.waitForRun(await startTestRun());
    moveNodeA(store, 20);
    store.getState().trackRun(run);
    expect(store.getState().testRun).toBeNull();
  });

  it('is never a real run', async () => {
    const { app, store } = await createTrackingStore();
    await runWorkflow(app, SAVED);
    expect(store.getState().testRun).toBeNull();
  });
});

describe('any sequence of edits', () => {
  const variants = NODE_DEFINITIONS.flatMap(({ type, getVariants }) =>
    getVariants().map(({ id }) => [type, id] as const),
  );
  const EDIT_KINDS = [
    'add',
    'addAfter',
    'addSwitch',
    'insert',
    'connect',
    'disconnect',
    'move',
    'duplicate',
    'delete',
    'rename',
    'configure',
    'tidy',
  ] as const;
  const name = fc.constantFrom(
    'A',
    'a',
    'B',
    'If',
    'now',
    '',
    'x.y',
    '価格',
    'x'.repeat(60),
  );
  const editArbitrary = fc.record({
    kind: fc.constantFrom(...EDIT_KINDS),
    variant: fc.constantFrom(...variants),
    firstIndex: fc.nat(),
    secondIndex: fc.nat(),
    point: fc.record({
      x: fc.integer({ min: -900, max: 900 }),
      y: fc.integer({ min: -900, max: 900 }),
    }),
    label: name,
    cases: fc.array(name, { maxLength: 6 }),
  });
  type RandomEdit =
    typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  function pickItem<Item>(items: Item[], index: number) {
    return items[index % items.length];
  }

  function applyRandomEdit(draft: Workflow, edit: RandomEdit): Workflow {
    const { kind, variant, firstIndex, secondIndex, point, label, cases } =
      edit;
    const newNode = createNodeFromVariant(...variant);
    const node = pickItem(draft.nodes, firstIndex);
    const edge = pickItem(draft.edges, firstIndex);
    if (!node || kind === 'add') {
      return addNode(draft, newNode, point);
    }
    const source = {
      fromNodeId: node.id,
      fromPort: pickItem(getOutputPorts(node), secondIndex)!.id,
    };
    switch (kind) {
      case 'addAfter':
        return addNodeAfter(draft, newNode, source);
      case 'addSwitch':
        return addNodeAfter(
          draft,
          createNodeFromVariant('logic.switch', 'default', { cases }),
          source,
        );
      case 'insert':
        return edge ? insertNode(draft, newNode, edge) : draft;
      case 'connect':
        return connectNodes(
          draft,
          source,
          pickItem(draft.nodes, secondIndex)!.id,
        );
      case 'disconnect':
        return edge ? deleteEdge(draft, edge.id) : draft;
      case 'move':
        return moveNode(draft, node.id, point);
      case 'duplicate':
        return duplicateNode(draft, node.id, createId());
      case 'delete':
        return deleteNode(draft, node.id);
      case 'rename':
        return updateNode(draft, { ...node, label });
      case 'configure':
        return updateNode(draft, {
          ...node,
          config: { ...node.config, cases, name: label },
        });
      case 'tidy':
        return autoLayout(draft);
    }
  }

  function checkProperty(assertStore: (store: EditorStore) => void) {
    fc.assert(
      fc.property(
        fc.array(editArbitrary, { minLength: 10, maxLength: 40 }),
        edits => {
          const store = createEditorStore(SAVED);
          for (const edit of edits) {
            try {
              store.getState().applyEdit(draft => applyRandomEdit(draft, edit));
            } catch (error) {
              if (!(error instanceof AppError)) {
                throw error;
              }
            }
          }
          assertStore(store);
        },
      ),
      { seed: 7, numRuns: 100 },
    );
  }

  it('passes the schema after every edit', () => {
    checkProperty(store => {
      const { undoStack, draft } = store.getState();
      for (const workflow of [...undoStack, draft]) {
        expect(workflowSchema.safeParse(workflow).error).toBeUndefined();
      }
    });
  });

  it('is undone to the original workflow, and redone to the last', () => {
    const originalJson = JSON.stringify(SAVED);
    checkProperty(store => {
      const { undoStack, draft, undo, redo } = store.getState();
      undoStack.forEach(undo);
      expect(JSON.stringify(store.getState().draft)).toBe(originalJson);
      undoStack.forEach(redo);
      expect(store.getState().draft).toBe(draft);
    });
  });

  it('can be tidied into cards that do not overlap', () => {
    checkProperty(store => {
      const rects = autoLayout(store.getState().draft).nodes.map(getCardRect);
      const overlaps = rects.flatMap((first, index) =>
        rects
          .slice(index + 1)
          .filter(
            second =>
              first.x < second.x + second.width &&
              second.x < first.x + first.width &&
              Math.abs(first.y - second.y) < first.height,
          ),
      );
      expect(overlaps).toEqual([]);
    });
  });
});
