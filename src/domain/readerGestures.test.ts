import { describe, expect, test } from 'vitest';
import { getSwipeStep, trackToolbarScroll } from './readerGestures';

describe('trackToolbarScroll', () => {
  test.each([
    { name: 'hides after scrolling down', offsets: [0, 200], isHidden: true },
    { name: 'hides after many small steps down', offsets: [500, 510, 520, 530, 540], isHidden: true },
    { name: 'ignores a small step back up', offsets: [0, 200, 400, 390], isHidden: true },
    { name: 'shows after scrolling up', offsets: [0, 200, 400, 350], isHidden: false },
    { name: 'shows at the end of the page', offsets: [0, 200, 990], isHidden: false },
    { name: 'stays shown at a restored offset', offsets: [600, 600], isHidden: false },
    { name: 'stays shown through a bounce at the top', offsets: [0, -80, 0], isHidden: false },
  ])('$name', ({ offsets: [anchorOffset = 0, ...offsets], isHidden }) => {
    const state = offsets.reduce(
      (previous, offset) => trackToolbarScroll(previous, { offset, maxOffset: 1000 }),
      {
        isHidden: false,
        anchorOffset,
      },
    );

    expect(state.isHidden).toBe(isHidden);
  });
});

describe('getSwipeStep', () => {
  test.each([
    { name: 'a long drag to the left goes forward', translation: -120, velocity: 0, step: 1 },
    { name: 'a long drag to the right goes back', translation: 120, velocity: 0, step: -1 },
    { name: 'a short, quick drag goes forward', translation: -40, velocity: -900, step: 1 },
    { name: 'a short, slow drag stays', translation: -40, velocity: -50, step: 0 },
    {
      name: 'a long drag released in the opposite direction stays',
      translation: -200,
      velocity: 900,
      step: 0,
    },
  ])('$name', ({ translation, velocity, step }) => {
    expect(getSwipeStep(translation, velocity, 390)).toBe(step);
  });
});
