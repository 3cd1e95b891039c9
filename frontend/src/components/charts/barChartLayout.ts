import { scaleBand, scaleLinear } from 'd3-scale';

export interface ChartSize {
  width: number;
  height: number;
}

export interface BarFrame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface BarChartLayout {
  bars: BarFrame[];
  ticks: { value: number; y: number }[];
  /** The distance from one bar to the next. */
  step: number;
  zeroY: number;
}

const TICK_COUNT = 3;
const MAX_BAR_WIDTH = 40;
/** Keeps a small value visible beside a large one. */
const MIN_BAR_HEIGHT = 2;

/**
 * Lays out one bar per value in a plot of `size`. Bars grow from the zero line, up or down.
 * The axis spans at least `minimumSpan`, so that all-zero values still have one.
 */
export function calculateBarChartLayout(
  values: number[],
  size: ChartSize,
  minimumSpan: number,
): BarChartLayout {
  const lowest = Math.min(0, ...values);
  const highest = Math.max(0, lowest + minimumSpan, ...values);
  const scaleY = scaleLinear([lowest, highest], [size.height, 0]).nice(TICK_COUNT);
  const scaleX = scaleBand(values.keys(), [0, size.width]).paddingInner(0.3).paddingOuter(0.15);
  const width = Math.min(scaleX.bandwidth(), MAX_BAR_WIDTH);
  const zeroY = scaleY(0);

  const bars = values.map((value, index) => {
    const height = value === 0 ? 0 : Math.max(Math.abs(scaleY(value) - zeroY), MIN_BAR_HEIGHT);
    const x = (index + 0.5) * scaleX.step() - width / 2;
    return { x, y: value > 0 ? zeroY - height : zeroY, width, height };
  });
  const ticks = scaleY.ticks(TICK_COUNT).map((value) => ({ value, y: scaleY(value) }));
  return { bars, ticks, step: scaleX.step(), zeroY };
}
