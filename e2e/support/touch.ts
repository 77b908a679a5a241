import type { CDPSession, Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

/** A point in the window, or the center of an element. */
type TouchTarget = Point | Locator;

const MOVE_STEP_COUNT = 10;
/** Above the 500 ms that React Native and Gesture Handler require. */
const LONG_PRESS_DURATION_MS = 800;
/** A moving release is a fling, after which Chromium suppresses the next tap. */
const RELEASE_DELAY_MS = 200;

/** Waits until an element has stopped moving. */
export async function getCenter(target: TouchTarget): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  const element = await target.elementHandle();
  await element?.waitForElementState('stable');
  const box = await element?.boundingBox();
  if (!box) {
    throw new Error(`${target} is not visible.`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function interpolatePoint(from: Point, to: Point, progress: number): Point {
  return {
    x: from.x + (to.x - from.x) * progress,
    y: from.y + (to.y - from.y) * progress,
  };
}

/** Real touch input. Unlike `locator.tap()`, it goes to whatever is on top at the point. */
export class Touch {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async tap(target: TouchTarget): Promise<void> {
    const { x, y } = await getCenter(target);
    await this.page.touchscreen.tap(x, y);
  }

  async longPress(target: TouchTarget): Promise<void> {
    await this.dispatchTouch('touchStart', [await getCenter(target)]);
    await this.page.waitForTimeout(LONG_PRESS_DURATION_MS);
    await this.dispatchTouch('touchEnd', []);
  }

  /**
   * A pan starts only after about 15 px.
   * @param beforeRelease Runs while the finger rests on `to`.
   */
  async drag(
    from: TouchTarget,
    to: TouchTarget,
    beforeRelease?: () => Promise<unknown>,
  ): Promise<void> {
    const [start, end] = [await getCenter(from), await getCenter(to)];
    await this.moveFingers(progress => [
      interpolatePoint(start, end, progress),
    ]);
    await beforeRelease?.();
    await this.dispatchTouch('touchEnd', []);
  }

  /** Moves two fingers around `target`, from `startDistance` to `endDistance` px apart. */
  async pinch(
    target: TouchTarget,
    startDistance: number,
    endDistance: number,
  ): Promise<void> {
    const { x, y } = await getCenter(target);
    await this.moveFingers(progress => {
      const radius =
        (startDistance + (endDistance - startDistance) * progress) / 2;
      return [
        { x: x - radius, y },
        { x: x + radius, y },
      ];
    });
    await this.dispatchTouch('touchEnd', []);
  }

  private async moveFingers(
    getPoints: (progress: number) => Point[],
  ): Promise<void> {
    // Sent without waiting for each reply, so that a slow machine does not turn the start into a long press.
    await Promise.all([
      this.dispatchTouch('touchStart', getPoints(0)),
      this.dispatchTouch('touchMove', getPoints(1 / MOVE_STEP_COUNT)),
    ]);
    for (let step = 2; step <= MOVE_STEP_COUNT; step += 1) {
      await this.dispatchTouch('touchMove', getPoints(step / MOVE_STEP_COUNT));
    }
    await this.page.waitForTimeout(RELEASE_DELAY_MS);
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }
}
