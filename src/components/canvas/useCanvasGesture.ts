import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Rect } from '../../workflow/layout/cardLayout';
import type { CanvasHandlers } from './canvasEvents';
import {
  DROP_MARGIN,
  findCardAt,
  findEdgeAt,
  findHit,
  type Hit,
} from './geometry/hitTest';
import type { Scene } from './geometry/scene';
import { toCanvasPoint, zoomAroundPoint } from './geometry/viewportTransform';
import { getTransform, setTransform, type Viewport } from './viewport';

/** A moved card, or a connection that is drawn from `port`. */
export interface Drag extends Hit {
  /** The canvas point where the finger went down. */
  startPoint: Point;
}

interface CanvasGesture {
  gesture: ComposedGesture;
  /** Changes only when a drag starts or ends. */
  drag: Drag | null;
  /** The screen point of the dragging finger. */
  pointer: SharedValue<Point>;
  /** The card under a finger that has not moved yet. */
  pressedRect: SharedValue<Rect | null>;
}

const PAN_MIN_DISTANCE = 8;
const PAN_DECELERATION = 0.994;

/** Recognizes every touch on the canvas, and finds its target by coordinates. */
export function useCanvasGesture(
  scene: Scene,
  viewport: Viewport,
  handlers: CanvasHandlers,
): CanvasGesture {
  const [drag, setDrag] = useState<Drag | null>(null);
  const sceneRef = useRef(scene);
  const cards = useSharedValue<Scene['cards']>([]);
  const touched = useSharedValue<Drag | null>(null);
  const isDragging = useSharedValue(false);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const pinchFocus = useSharedValue<Point>({ x: 0, y: 0 });
  const pressedRect = useSharedValue<Rect | null>(null);

  useEffect(() => {
    sceneRef.current = scene;
    cards.set(scene.cards);
  }, [cards, scene]);

  const handleTap = useCallback(
    (hit: Hit | null, point: Point, scale: number) => {
      if (hit?.port) {
        handlers.onAddAfter({
          fromNodeId: hit.card.nodeId,
          fromPort: hit.port,
        });
      } else if (hit) {
        handlers.onNodeAction(hit.card.nodeId, 'open');
      } else {
        const edge = findEdgeAt(sceneRef.current.edges, point, scale);
        return edge ? handlers.onEdgePress(edge) : handlers.onBackgroundPress();
      }
    },
    [handlers],
  );

  const handleDrop = useCallback(
    ({ card, port, startPoint }: Drag, point: Point) => {
      setDrag(null);
      if (!port) {
        return handlers.onNodeMove(card.nodeId, {
          x: point.x - startPoint.x,
          y: point.y - startPoint.y,
        });
      }
      const source = { fromNodeId: card.nodeId, fromPort: port };
      const target = findCardAt(sceneRef.current.cards, point, DROP_MARGIN);
      // A drop on the connection's own card cancels it.
      if (!target) {
        handlers.onAddAfter(source, point);
      } else if (target.nodeId !== card.nodeId) {
        handlers.onConnect(source, target.nodeId);
      }
    },
    [handlers],
  );

  const gesture = useMemo(() => {
    const { onNodeAction } = handlers;

    function findTouched(screenPoint: Point): Drag | null {
      'worklet';
      const transform = getTransform(viewport);
      const startPoint = toCanvasPoint(screenPoint, transform);
      const hit = findHit(cards.get(), startPoint, transform.scale);
      return hit && { card: hit.card, port: hit.port, startPoint };
    }

    function cancelDrag(): void {
      'worklet';
      touched.set(null);
      pressedRect.set(null);
      if (isDragging.get()) {
        isDragging.set(false);
        scheduleOnRN(setDrag, null);
      }
    }

    const pan = Gesture.Pan()
      .withTestId('canvas-pan')
      .minDistance(PAN_MIN_DISTANCE)
      .averageTouches(true)
      .onBegin(event => {
        setTransform(viewport, getTransform(viewport));
        const target = findTouched(event);
        touched.set(target);
        pressedRect.set(target && !target.port ? target.card : null);
      })
      .onStart(({ x, y, numberOfPointers }) => {
        pressedRect.set(null);
        if (touched.get() && numberOfPointers === 1) {
          pointer.set({ x, y });
          isDragging.set(true);
          scheduleOnRN(setDrag, touched.get());
        }
      })
      .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
        if (numberOfPointers > 1) {
          cancelDrag();
        }
        if (isDragging.get()) {
          pointer.set({ x, y });
        } else {
          viewport.x.set(viewport.x.get() + changeX);
          viewport.y.set(viewport.y.get() + changeY);
        }
      })
      .onEnd(({ x, y, velocityX, velocityY }, isSuccessful) => {
        const target = touched.get();
        if (!isSuccessful) {
          return;
        }
        if (target && isDragging.get()) {
          isDragging.set(false);
          const point = toCanvasPoint({ x, y }, getTransform(viewport));
          scheduleOnRN(handleDrop, target, point);
        } else {
          const deceleration = PAN_DECELERATION;
          viewport.x.set(withDecay({ velocity: velocityX, deceleration }));
          viewport.y.set(withDecay({ velocity: velocityY, deceleration }));
        }
      })
      .onFinalize(cancelDrag);

    const pinch = Gesture.Pinch()
      .withTestId('canvas-pinch')
      .onStart(cancelDrag)
      // The event's own focal point jumps to the remaining finger when one lifts.
      .onTouchesMove(({ allTouches: [first, second] }) => {
        if (first && second) {
          pinchFocus.set({
            x: (first.x + second.x) / 2,
            y: (first.y + second.y) / 2,
          });
        }
      })
      .onChange(({ scaleChange }) => {
        setTransform(
          viewport,
          zoomAroundPoint(
            getTransform(viewport),
            pinchFocus.get(),
            scaleChange,
          ),
        );
      });

    // Enabled on a card's body only, so that a finger may rest anywhere else before it drags.
    const longPress = Gesture.LongPress()
      .withTestId('canvas-long-press')
      .onTouchesDown(({ allTouches: [touch], numberOfTouches }, manager) => {
        const target = touch && numberOfTouches === 1 && findTouched(touch);
        if (!target || target.port) {
          manager.fail();
        }
      })
      .onStart(event => {
        const target = findTouched(event);
        if (target) {
          scheduleOnRN(onNodeAction, target.card.nodeId, 'menu');
        }
      });

    const tap = Gesture.Tap()
      .withTestId('canvas-tap')
      .maxDistance(PAN_MIN_DISTANCE)
      .onStart(event => {
        const transform = getTransform(viewport);
        const point = toCanvasPoint(event, transform);
        scheduleOnRN(handleTap, findTouched(event), point, transform.scale);
      });

    // `pan` is last, so that no recognizer measures the view after a move has restyled it.
    return Gesture.Race(tap, longPress, Gesture.Simultaneous(pinch, pan));
  }, [
    cards,
    handleDrop,
    handlers,
    handleTap,
    isDragging,
    pinchFocus,
    pointer,
    pressedRect,
    touched,
    viewport,
  ]);

  return { gesture, drag, pointer, pressedRect };
}
