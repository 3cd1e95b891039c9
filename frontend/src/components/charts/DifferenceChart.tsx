import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { isWithinTolerance } from '../../domain/shiftTotals';
import { useAppTheme } from '../../theme';

interface DifferenceChartProps {
  accessibilityLabel: string;
  /** One difference per day, in cents. */
  differences: number[];
  toleranceCents: number;
}

const HEIGHT = 56;
const MIN_SLOT_COUNT = 14;
const MIN_LIMIT_CENTS = 1000;

/**
 * The scale follows the tolerance and not the data, so that members can be compared and one large
 * difference cannot flatten a run of small ones. Larger differences are cut off at the edge.
 */
export function DifferenceChart({
  accessibilityLabel,
  differences,
  toleranceCents,
}: DifferenceChartProps): ReactNode {
  const { colors } = useAppTheme();
  const limit = Math.max(1.5 * toleranceCents, MIN_LIMIT_CENTS);
  const scaleY = scaleLinear([-limit, limit], [HEIGHT, 0]).clamp(true);
  const slotPercentage = 100 / Math.max(differences.length, MIN_SLOT_COUNT);

  function getBarColor(difference: number): string {
    return isWithinTolerance(difference, toleranceCents) ? colors.primary : colors.error;
  }

  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      <Svg width="100%" height={HEIGHT}>
        <Rect
          y={scaleY(toleranceCents)}
          width="100%"
          height={scaleY(-toleranceCents) - scaleY(toleranceCents)}
          rx={6}
          fill={colors.background}
        />
        {differences.map((difference, index) => (
          <Rect
            key={index}
            x={`${(index + 0.2) * slotPercentage}%`}
            y={scaleY(Math.max(difference, 0))}
            width={`${0.6 * slotPercentage}%`}
            height={Math.abs(scaleY(difference) - scaleY(0))}
            rx={1.5}
            fill={getBarColor(difference)}
          />
        ))}
        <Line x1={0} x2="100%" y1={scaleY(0)} y2={scaleY(0)} stroke={colors.outline} />
      </Svg>
    </View>
  );
}
