export interface ShortagePattern {
  shortDayCount: number;
  dayCount: number;
  /** Short on nearly every day, which counting mistakes alone do not cause. */
  isSteady: boolean;
}

const MIN_STEADY_DAY_COUNT = 5;
const MIN_STEADY_SHARE = 0.8;

export function getShortagePattern(dailyDifferences: number[]): ShortagePattern {
  const dayCount = dailyDifferences.length;
  const shortDayCount = dailyDifferences.filter((difference) => difference < 0).length;
  const isSteady =
    shortDayCount >= MIN_STEADY_DAY_COUNT && shortDayCount >= MIN_STEADY_SHARE * dayCount;
  return { shortDayCount, dayCount, isSteady };
}
