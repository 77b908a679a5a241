import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { createManualWorkflow } from '../../../../dev/testing/factories';
import { renderInApp } from '../../../../dev/testing/renderApp';
import { createValueNode } from '../../../../dev/testing/sampleNodes';
import { startApp } from '../../../../dev/testing/testApp';
import { createEditorStore } from '../../../store/editorStore';
import { validateWorkflow } from '../../../workflow/validateWorkflow';
import { createEditorCommands } from '../../editor/editorCommands';
import { Canvas } from '../Canvas';
import { EdgeCurve } from '../EdgeCurve';
import { NodeCard } from '../NodeCard';

const CONTEXT = { secrets: [] };
/** The screen point of the card N1; the canvas opens with the trigger at the top. */
const CARD_POINT = { x: 200, y: 300 };
const EMPTY_POINT = { x: 50, y: 300 };

async function renderLargeCanvas() {
  const nodes = Array.from({ length: 199 }, (_, index) =>
    createValueNode(`N${index}`),
  );
  const app = await startApp();
  const store = createEditorStore(createManualWorkflow(...nodes));
  const ref = { current: null };
  const handlers = createEditorCommands(store, ref, app);
  const onRender = jest.fn();

  function StoreCanvas() {
    const { draft, selectedNodeId } = useStore(store);
    return (
      <Canvas
        ref={ref}
        workflow={draft}
        problems={validateWorkflow(draft, CONTEXT)}
        testRun={null}
        selectedNodeId={selectedNodeId}
        handlers={handlers}
        bottomInset={0}
      />
    );
  }

  await renderInApp(
    <Profiler id="canvas" onRender={onRender}>
      <StoreCanvas />
    </Profiler>,
    app,
  );
  await act(async () =>
    fireEvent(screen.getByTestId('canvas-frame'), 'layout', {
      nativeEvent: { layout: { width: 400, height: 800 } },
    }),
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  onRender.mockClear();
  return { store, onRender };
}

/** Moves one finger from `start` by 2 dp right and down, `moveCount` times. */
async function firePan(start: { x: number; y: number }, moveCount: number) {
  const moves = Array.from({ length: moveCount + 1 }, (_, index) => ({
    x: start.x + 2 * index,
    y: start.y + 2 * index,
    translationX: 2 * index,
    translationY: 2 * index,
    velocityX: 0,
    velocityY: 0,
  }));
  await act(async () => {
    fireGestureHandler(getByGestureTestId('canvas-pan'), [
      { ...moves[0], state: State.BEGAN },
      ...moves.map(move => ({ ...move, state: State.ACTIVE })),
      { ...moves.at(-1), state: State.END },
    ]);
    await jest.advanceTimersByTimeAsync(100);
  });
}

function getLayerTransform() {
  return Object.assign(
    {},
    ...(getAnimatedStyle(screen.getByTestId('canvas-content'))
      .transform as object[]),
  );
}

/** Maps each card and edge to the props of its first child, which are a new object after every render. */
function getRenderOutputs() {
  return new Map(
    [NodeCard, EdgeCurve]
      .flatMap(component =>
        screen.UNSAFE_root.findAllByType(component.type as never),
      )
      .map(({ props, children }) => [
        (props.node ?? props.edge).id,
        (children[0] as { props: object }).props,
      ]),
  );
}

describe('a canvas of 200 nodes', () => {
  it('pans without a React render', async () => {
    const { onRender } = await renderLargeCanvas();
    const { translateY } = getLayerTransform();
    await firePan(EMPTY_POINT, 50);
    expect(getLayerTransform().translateY).toBe(translateY + 100);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('zooms without a React render', async () => {
    const { onRender } = await renderLargeCanvas();
    await act(async () => {
      fireGestureHandler(getByGestureTestId('canvas-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 0.8 },
        { scale: 0.5 },
      ]);
      await jest.advanceTimersByTimeAsync(100);
    });
    expect(getLayerTransform().scale).toBeCloseTo(0.5);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('renders only the dragged card and its edges', async () => {
    await renderLargeCanvas();
    const outputsBefore = getRenderOutputs();
    await firePan(CARD_POINT, 20);
    const renderedIds = [...getRenderOutputs()]
      .filter(([id, output]) => output !== outputsBefore.get(id))
      .map(([id]) => id);
    expect(outputsBefore.size).toBe(399);
    expect(renderedIds).toEqual(['N1', 'N0/out/N1', 'N1/out/N2']);
  });

  it('commits a drag once', async () => {
    const { store } = await renderLargeCanvas();
    await firePan(CARD_POINT, 20);
    expect(store.getState().undoStack).toHaveLength(1);
    expect(store.getState().draft.nodes[2]).toMatchObject({ x: 40, y: 280 });
  });
});
