import { applyPan, applyZoom, IDENTITY_TRANSFORM, MAX_ZOOM_SCALE } from '../../src/domain/zoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

describe('applyZoom', () => {
  it('keeps the focal point in position', () => {
    const transform = applyZoom(IDENTITY_TRANSFORM, 2, { x: 100, y: 600 }, VIEWPORT);
    expect(transform).toEqual({ scale: 2, x: 100, y: -200 });
  });

  it('stops at the maximum scale', () => {
    expect(applyZoom(IDENTITY_TRANSFORM, 50, CENTER, VIEWPORT).scale).toBe(MAX_ZOOM_SCALE);
  });

  it('centers the content when zoomed out fully', () => {
    const transform = applyZoom({ scale: 2, x: 150, y: 300 }, 0.1, CENTER, VIEWPORT);
    expect(transform).toEqual(IDENTITY_TRANSFORM);
  });
});

describe('applyPan', () => {
  it('stops at the edges of the content', () => {
    const transform = applyPan({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, VIEWPORT);
    expect(transform).toEqual({ scale: 2, x: 200, y: -400 });
  });
});
