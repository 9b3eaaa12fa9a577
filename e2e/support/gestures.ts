import type { CDPSession, Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 10;
/** A finger that lifts without resting starts a fling, and Chromium swallows the tap that follows one. */
const REST_SECONDS = 0.2;

const sessions = new WeakMap<Page, CDPSession>();

/** Sessions stay attached, because detaching one also ends the page's offline emulation. */
async function getSession(page: Page) {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  return session;
}

/** Waits until `locator` is visible and still, and returns the point at `widthFraction` of its middle line. */
async function getTouchPoint(locator: Locator, widthFraction: number) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return { x: box.x + box.width * widthFraction, y: box.y + box.height / 2 };
}

/** Moves a finger from `start` to `end`. The events go through the browser's real input pipeline. */
async function dragFinger(page: Page, start: Point, end: Point) {
  const session = await getSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    const fraction = step / MOVE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction }],
      timestamp: Date.now() / 1000 - REST_SECONDS,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function swipeRight(page: Page, locator: Locator) {
  await dragFinger(page, await getTouchPoint(locator, 0.15), await getTouchPoint(locator, 0.85));
}

export async function swipeLeft(page: Page, locator: Locator) {
  await dragFinger(page, await getTouchPoint(locator, 0.85), await getTouchPoint(locator, 0.15));
}

/** Scrolls down by about `distance` pixels, or up if it is negative. A long distance skips rows, as a fling does. */
export async function scrollByTouch(page: Page, locator: Locator, distance: number) {
  const start = await getTouchPoint(locator, 0.5);
  await dragFinger(page, start, { x: start.x, y: start.y - distance });
}

/** Holds a finger on `locator` until a sheet opens. */
export async function longPress(page: Page, locator: Locator) {
  const session = await getSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [await getTouchPoint(locator, 0.4)],
  });
  await page.getByRole('dialog').waitFor();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
