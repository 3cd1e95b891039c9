import { calculateBarChartLayout } from '../../src/components/charts/barChartLayout';

const size = { width: 250, height: 100 };

it('draws a negative bar down from the zero line and a positive bar up to it', () => {
  const { bars, zeroY } = calculateBarChartLayout([1000, -1000], size, 400);

  expect(zeroY).toBe(50);
  expect(bars).toMatchObject([
    { y: 0, height: 50 },
    { y: 50, height: 50 },
  ]);
});

it('keeps the zero line at the bottom when every value is zero', () => {
  const { bars, zeroY } = calculateBarChartLayout([0, 0], size, 400);

  expect(zeroY).toBe(size.height);
  expect(bars.map((bar) => bar.height)).toEqual([0, 0]);
});

it('keeps a small value visible beside a large one', () => {
  const { bars } = calculateBarChartLayout([1, 1_000_000], size, 400);

  expect(bars[0]?.height).toBe(2);
});

it('fits 31 separate bars in the plot of a 360 dp screen', () => {
  const { bars, step } = calculateBarChartLayout(Array(31).fill(100), size, 400);

  expect(bars[0]?.x).toBeGreaterThan(0);
  expect(bars[0]?.width).toBeLessThan(step);
  expect(Math.max(...bars.map((bar) => bar.x + bar.width))).toBeLessThan(size.width);
});
