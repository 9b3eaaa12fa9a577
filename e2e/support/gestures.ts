import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 10;

/** Waits until `locator` is visible and still, and returns the point at `widthFraction` of its middle line. */
async function getTouchPoint(locator: Locator, widthFraction: number) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return { x: box.x + box.width * widthFraction, y: box.y + box.height / 2 };
}

/** Holds a finger at `start` while `whileDown` runs. The events go through the browser's real input pipeline. */
async function holdTouch(
  page: Page,
  start: Point,
  whileDown: (moveTo: (point: Point) => Promise<unknown>) => Promise<void>,
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await whileDown((point) =>
    session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] }),
  );
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

async function swipeHorizontally(page: Page, locator: Locator, startFraction: number, endFraction: number) {
  const start = await getTouchPoint(locator, startFraction);
  const end = await getTouchPoint(locator, endFraction);
  await holdTouch(page, start, async (moveTo) => {
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      await moveTo({ x: start.x + ((end.x - start.x) * step) / MOVE_STEP_COUNT, y: start.y });
    }
  });
}

export function swipeRight(page: Page, locator: Locator) {
  return swipeHorizontally(page, locator, 0.15, 0.85);
}

export function swipeLeft(page: Page, locator: Locator) {
  return swipeHorizontally(page, locator, 0.85, 0.15);
}

/** Holds a finger on `locator` until a sheet opens. */
export async function longPress(page: Page, locator: Locator) {
  await holdTouch(page, await getTouchPoint(locator, 0.4), () => page.getByRole('dialog').waitFor());
}

/** Scrolls down by `distance` pixels, or up if it is negative, at `speed` pixels a second. */
export async function scrollByTouch(page: Page, locator: Locator, distance: number, speed = 2000) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.synthesizeScrollGesture', {
    ...(await getTouchPoint(locator, 0.5)),
    yDistance: -distance,
    gestureSourceType: 'touch',
    speed,
  });
  await session.detach();
}
