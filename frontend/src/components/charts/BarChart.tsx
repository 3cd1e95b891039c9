import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { fontFamilies, spacing, useAppTheme } from '../../theme';
import { BarStepper } from './BarStepper';
import { calculateBarChartLayout } from './barChartLayout';

export interface Bar {
  key: string;
  /** The short text under the bar. */
  axisLabel: string;
  /** The full name, shown and read out with the value. */
  title: string;
  /** Cents, or hundredths of an hour. */
  value: number;
}

interface BarChartProps {
  label: string;
  bars: Bar[];
  formatValue(value: number): string;
  formatTick(value: number): string;
}

const PLOT_HEIGHT = 132;
const MARGIN = { top: 8, right: 4, bottom: 22, left: 42 };
const FONT_SIZE = 11;
const CHARACTER_WIDTH = 6.5;
const MIN_LABEL_WIDTH = 20;
const MIN_AXIS_SPAN = 400;

function findLargestBar(bars: Bar[]): Bar | undefined {
  const largestValue = Math.max(...bars.map((bar) => Math.abs(bar.value)));
  return bars.find((bar) => Math.abs(bar.value) === largestValue);
}

function shortenLabel(label: string, availableWidth: number): string {
  const maxLength = Math.floor(availableWidth / CHARACTER_WIDTH);
  return label.length <= maxLength ? label : `${label.slice(0, maxLength - 1).trimEnd()}…`;
}

/** Shows the value of one bar: the largest, until the user taps a column or steps to another. */
export function BarChart({ label, bars, formatValue, formatTick }: BarChartProps): ReactNode {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedBar = bars.find((bar) => bar.key === selectedKey) ?? findLargestBar(bars);

  const plotWidth = width - MARGIN.left - MARGIN.right;
  const layout = calculateBarChartLayout(
    bars.map((bar) => bar.value),
    { width: plotWidth, height: PLOT_HEIGHT },
    MIN_AXIS_SPAN,
  );
  const labelInterval = Math.ceil(MIN_LABEL_WIDTH / layout.step);
  const axisText = {
    fill: colors.onSurfaceVariant,
    fontFamily: fontFamilies.regular,
    fontSize: FONT_SIZE,
  };

  return (
    <View role="group" aria-label={label} style={styles.chart}>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {plotWidth > 0 && (
          <Svg width={width} height={styles.plot.height} aria-hidden>
            <G transform={`translate(${MARGIN.left} ${MARGIN.top})`}>
              {layout.ticks.map(({ value, y }) => (
                <G key={value}>
                  <Line
                    x1={0}
                    x2={plotWidth}
                    y1={y}
                    y2={y}
                    stroke={value === 0 ? colors.outline : colors.outlineVariant}
                  />
                  <SvgText {...axisText} x={-6} y={y + 4} textAnchor="end">
                    {formatTick(value)}
                  </SvgText>
                </G>
              ))}
              {bars.map((bar, index) => (
                <G key={bar.key}>
                  <Rect
                    {...layout.bars[index]}
                    rx={3}
                    fill={colors.primary}
                    fillOpacity={bar === selectedBar ? 1 : 0.5}
                  />
                  {index % labelInterval === 0 && (
                    <SvgText
                      {...axisText}
                      x={(index + 0.5) * layout.step}
                      y={PLOT_HEIGHT + 17}
                      textAnchor="middle"
                    >
                      {shortenLabel(bar.axisLabel, layout.step * labelInterval)}
                    </SvgText>
                  )}
                </G>
              ))}
            </G>
          </Svg>
        )}
        <View style={styles.columns}>
          {bars.map((bar) => (
            <Pressable
              key={bar.key}
              testID="chart-column"
              role="button"
              aria-label={`${bar.title}: ${formatValue(bar.value)}`}
              onPress={() => setSelectedKey(bar.key)}
              style={styles.column}
            />
          ))}
        </View>
      </View>
      {selectedBar && (
        <BarStepper
          title={selectedBar.title}
          value={formatValue(selectedBar.value)}
          index={bars.indexOf(selectedBar)}
          barCount={bars.length}
          onChange={(index) => setSelectedKey(bars[index]?.key ?? null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  plot: { height: MARGIN.top + PLOT_HEIGHT + MARGIN.bottom },
  columns: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: MARGIN.left,
    right: MARGIN.right,
    flexDirection: 'row',
  },
  column: { flex: 1 },
});
