export interface ScrollMetrics {
  offset: number;
  maxOffset: number;
}

export interface ToolbarScrollState {
  isHidden: boolean;
  /** The furthest offset reached in the direction that keeps the toolbars as they are. */
  anchorOffset: number;
}

export type PageStep = -1 | 1;

const TOOLBAR_TOGGLE_DISTANCE = 32;
/** The toolbars always show this close to either end of the page. */
const EDGE_DISTANCE = 48;
const SWIPE_WIDTH_FRACTION = 0.25;
const MAX_SWIPE_DISTANCE = 160;
const MIN_FLICK_DISTANCE = 32;
/** In points per second. */
const MIN_FLICK_VELOCITY = 400;

/** Scrolling down hides the toolbars, and scrolling up shows them. */
export function trackToolbarScroll(
  state: ToolbarScrollState,
  { offset, maxOffset }: ScrollMetrics,
): ToolbarScrollState {
  if (offset < EDGE_DISTANCE || offset > maxOffset - EDGE_DISTANCE)
    return { isHidden: false, anchorOffset: offset };
  const distance = state.isHidden ? state.anchorOffset - offset : offset - state.anchorOffset;
  if (distance >= TOOLBAR_TOGGLE_DISTANCE) return { isHidden: !state.isHidden, anchorOffset: offset };
  return distance < 0 ? { ...state, anchorOffset: offset } : state;
}

/** Returns the step that a released horizontal drag asks for, or 0 if it falls short. */
export function getSwipeStep(translation: number, velocity: number, width: number): PageStep | 0 {
  'worklet';
  const distance = Math.abs(translation);
  const forwardVelocity = velocity * Math.sign(translation);
  const isFlick = distance >= MIN_FLICK_DISTANCE && forwardVelocity >= MIN_FLICK_VELOCITY;
  const isFarEnough = distance >= Math.min(width * SWIPE_WIDTH_FRACTION, MAX_SWIPE_DISTANCE);
  if (forwardVelocity <= -MIN_FLICK_VELOCITY || !(isFlick || isFarEnough)) return 0;
  return translation < 0 ? 1 : -1;
}
