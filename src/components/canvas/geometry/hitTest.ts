import type { Edge, Port } from '../../../model/workflow';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import type { Point } from '../../../workflow/layout/cardLayout';
import { getDistance, getEdgeRoute } from './edgeRoute';
import { getDistanceToRoute } from './routeDistance';
import {
  ADD_BUTTON_OFFSET_Y,
  getEdgeEnds,
  type SceneCard,
  type SceneEdge,
} from './scene';

/** A card's body, or one of its output ports. */
export interface Hit {
  card: SceneCard;
  port: Port | null;
}

const TOUCH_RADIUS = TOUCH_TARGET_SIZE / 2;
/** Keeps the middle of an edge between two rows tappable when zoomed out. */
const MAX_PORT_RADIUS = 28;
/** Leaves most of a card's body for dragging it. */
const PORT_RADIUS_ON_CARD = 12;
/** Extends a drop target over its input port. */
export const DROP_MARGIN = 12;

/** Returns the topmost card within `margin` of the canvas point `point`. */
export function findCardAt(
  cards: SceneCard[],
  point: Point,
  margin: number,
): SceneCard | null {
  'worklet';
  for (let index = cards.length - 1; index >= 0; index--) {
    const card = cards[index] as SceneCard;
    if (
      point.x >= card.x - margin &&
      point.x <= card.x + card.width + margin &&
      point.y >= card.y - margin &&
      point.y <= card.y + card.height + margin
    ) {
      return card;
    }
  }
  return null;
}

/** Returns the nearest port or add button within the hit radius of `point`, or else the card under it. */
export function findHit(
  cards: SceneCard[],
  point: Point,
  scale: number,
): Hit | null {
  'worklet';
  const touchedCard = findCardAt(cards, point, 0);
  let hit: Hit | null = touchedCard && { card: touchedCard, port: null };
  let maxDistance = touchedCard
    ? PORT_RADIUS_ON_CARD
    : Math.min(TOUCH_RADIUS / scale, MAX_PORT_RADIUS);
  for (const card of touchedCard ? [touchedCard] : cards) {
    const portY = card.y + card.height;
    for (const { id, offsetX, hasAddButton } of card.ports) {
      const endY = portY + (hasAddButton ? ADD_BUTTON_OFFSET_Y : 0);
      const distance = getDistance(point, {
        x: card.x + offsetX,
        y: Math.min(Math.max(point.y, portY), endY),
      });
      if (distance <= maxDistance) {
        maxDistance = distance;
        hit = { card, port: id };
      }
    }
  }
  return hit;
}

/** Returns the nearest edge within the hit radius of the canvas point `point`. */
export function findEdgeAt(
  edges: SceneEdge[],
  point: Point,
  scale: number,
): Edge | null {
  let nearestEdge: Edge | null = null;
  let maxDistance = TOUCH_RADIUS / scale;
  for (const sceneEdge of edges) {
    const { from, to } = getEdgeEnds(sceneEdge);
    const distance = getDistanceToRoute(
      point,
      getEdgeRoute(from, to, sceneEdge.laneX),
    );
    if (distance <= maxDistance) {
      maxDistance = distance;
      nearestEdge = sceneEdge.edge;
    }
  }
  return nearestEdge;
}
