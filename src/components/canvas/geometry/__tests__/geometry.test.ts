import fc from 'fast-check';
import {
  createEdge,
  createManualWorkflow,
  createNode,
  createWorkflow,
} from '../../../../../dev/testing/factories';
import { createValueNode } from '../../../../../dev/testing/sampleNodes';
import { TOUCH_TARGET_SIZE } from '../../../../theme/tokens';
import {
  getEdgeRoute,
  getSegmentBounds,
  MAX_CURVE_HEIGHT,
  MAX_CURVE_WIDTH,
} from '../edgeRoute';
import { findEdgeAt, findHit } from '../hitTest';
import { getRouteFrame } from '../routePath';
import { createScene, getOutputPoint, getWorkflowBounds } from '../scene';
import {
  fitRect,
  getAutoScrollSpeed,
  getVisibleRect,
  revealRect,
  toCanvasPoint,
  zoomAroundPoint,
} from '../viewportTransform';

const SIZE = { width: 400, height: 700 };
const IDENTITY = { x: 0, y: 0, scale: 1 };

describe('getEdgeRoute', () => {
  const coordinate = fc.oneof(
    fc.integer({ min: -300, max: 300 }),
    fc.integer({ min: -50_000, max: 50_000 }),
  );
  const point = fc.record({ x: coordinate, y: coordinate });

  it('joins the two ports without a gap', () => {
    fc.assert(
      fc.property(point, point, (from, to) => {
        const segments = getEdgeRoute(from, to);
        expect([...segments.map(segment => segment.from), to]).toEqual([
          from,
          ...segments.map(segment => segment.to),
        ]);
      }),
      { seed: 1 },
    );
  });

  it('has only small curves and vertical lines besides its elbows, however long it is', () => {
    fc.assert(
      fc.property(point, point, (from, to) => {
        for (const segment of getEdgeRoute(from, to)) {
          const { width, height } = getSegmentBounds(segment, 0);
          const isBounded = {
            curve: width <= MAX_CURVE_WIDTH && height <= MAX_CURVE_HEIGHT,
            line: width < 1,
            elbow: true,
          };
          expect(isBounded[segment.kind]).toBe(true);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('getRouteFrame', () => {
  it('is a small rect around a short route', () => {
    const route = getEdgeRoute({ x: 20, y: 40 }, { x: 40, y: 70 });
    expect(getRouteFrame(route, { x: 100, y: 0, scale: 2 }, SIZE)).toEqual({
      x: 128,
      y: 64,
      width: 64,
      height: 128,
    });
  });

  it('is no larger than the viewport', () => {
    const route = getEdgeRoute({ x: -9000, y: -9000 }, { x: 9000, y: 9000 });
    expect(getRouteFrame(route, IDENTITY, SIZE)).toEqual({
      x: 0,
      y: 0,
      ...SIZE,
    });
  });
});

describe('the lane of an edge', () => {
  function findLane(targetPosition: { x: number; y: number }) {
    const target = { ...createValueNode('B'), ...targetPosition };
    const workflow = createWorkflow(
      [createNode('trigger.manual', 'T'), createValueNode('A'), target],
      { edges: [createEdge('T', 'B')] },
    );
    return createScene(workflow, null).edges[0]?.laneX;
  }

  it('is absent when no card is in the way', () => {
    expect(findLane({ x: 200, y: 120 })).toBeUndefined();
  });

  it('passes beside a card between the two ends', () => {
    expect(findLane({ x: 0, y: 240 })).toBe(204);
  });

  it("is the target's column when that is clear", () => {
    expect(findLane({ x: -200, y: 240 })).toBe(-108);
  });

  it('passes beside its own cards on the way up', () => {
    expect(findLane({ x: 20, y: -240 })).toBe(224);
  });

  it('passes between two cards that stand side by side', () => {
    expect(findLane({ x: 200, y: 0 })).toBe(192);
  });
});

describe('hit-testing', () => {
  // T spans y 0 to 60, and A 120 to 180; both span x 0 to 184.
  const workflow = createManualWorkflow(createValueNode('A'));
  const scene = createScene(workflow, null);

  it.each([
    ['the middle of a card', 92, 150, { card: { nodeId: 'A' }, port: null }],
    [
      'a port from outside its card',
      108,
      74,
      { card: { nodeId: 'T' }, port: 'out' },
    ],
    ["a port's add button", 92, 222, { card: { nodeId: 'A' }, port: 'out' }],
    ['the card at its hidden error port', 148, 178, { port: null }],
  ])('finds %s', (_, x, y, expected) => {
    expect(findHit(scene.cards, { x, y }, 1)).toMatchObject(expected);
  });

  it('finds the error port of the selected node', () => {
    expect(
      findHit(createScene(workflow, 'A').cards, { x: 148, y: 178 }, 1)?.port,
    ).toBe('error');
  });

  it.each([0.25, 1, 2])(
    'leaves the middle of an edge to the edge at scale %d',
    scale => {
      const point = { x: 92, y: 90 };
      expect(findHit(scene.cards, point, scale)).toBeNull();
      expect(findEdgeAt(scene.edges, point, scale)?.id).toBe('T/out/A');
    },
  );

  it('finds a curved edge on its curve only', () => {
    const { edges } = createScene(
      createManualWorkflow({ ...createValueNode('A'), x: 240, y: 160 }),
      null,
    );
    expect(findEdgeAt(edges, { x: 212, y: 110 }, 1)).not.toBeNull();
    expect(findEdgeAt(edges, { x: 100, y: 155 }, 1)).toBeNull();
  });

  it("gives each of a full switch's eight ports a whole touch target", () => {
    const node = createNode('logic.switch', 'S', { cases: [...'abcdef'] });
    const { cards } = createScene(createWorkflow([node]), 'S');
    const hitRadius = TOUCH_TARGET_SIZE / 2 - 4;
    expect(cards[0]?.ports).toHaveLength(8);
    for (const { id } of cards[0]!.ports) {
      const { x, y } = getOutputPoint(node, id);
      for (const offsetX of [-hitRadius, hitRadius]) {
        expect(findHit(cards, { x: x + offsetX, y: y + 2 }, 1)?.port).toBe(id);
      }
    }
  });
});

describe('the viewport', () => {
  it('zooms around the focal point', () => {
    const transform = { x: 30, y: -50, scale: 0.5 };
    const focus = { x: 100, y: 200 };
    expect(toCanvasPoint(focus, zoomAroundPoint(transform, focus, 2))).toEqual(
      toCanvasPoint(focus, transform),
    );
  });

  it.each([
    [0.01, 0.25],
    [10, 2],
  ])('limits a zoom by %d to %d', (factor, expected) => {
    expect(zoomAroundPoint(IDENTITY, IDENTITY, factor).scale).toBe(expected);
  });

  it('fits a large workflow inside the screen', () => {
    const visible = getVisibleRect(
      fitRect({ x: -500, y: 100, width: 1000, height: 900 }, SIZE),
      SIZE,
    );
    expect(visible.x).toBeLessThan(-500);
    expect(visible.x + visible.width).toBeGreaterThan(500);
    expect(visible.y).toBeLessThan(100);
    expect(visible.y + visible.height).toBeGreaterThan(1000);
  });

  it("counts an edge's detour as part of the workflow", () => {
    const workflow = createManualWorkflow(
      createValueNode('A'),
      createValueNode('B'),
    );
    expect(
      getWorkflowBounds({ ...workflow, edges: [createEdge('T', 'B')] }),
    ).toEqual({ x: 0, y: 0, width: 204, height: 300 });
  });

  it('does not enlarge a small workflow', () => {
    expect(fitRect({ x: 0, y: 0, width: 184, height: 60 }, SIZE).scale).toBe(1);
  });

  it('pans to a card only when it is cut off', () => {
    const card = { x: 100, y: 100, width: 184, height: 60 };
    expect(revealRect(card, SIZE, IDENTITY)).toEqual(IDENTITY);
    expect(revealRect({ ...card, x: 300 }, SIZE, IDENTITY)).toEqual({
      ...IDENTITY,
      x: -92,
    });
  });

  it('scrolls toward a border only near it', () => {
    expect(
      [10, 200, 390].map(x => Math.sign(getAutoScrollSpeed(x, 400))),
    ).toEqual([1, 0, -1]);
  });
});
