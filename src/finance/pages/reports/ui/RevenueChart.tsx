import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { usePalette } from '@/theme/PaletteScope';

import { listAxisTicks } from './axis';
import { Legend } from './Legend';

const HEIGHT = 220;
const INSETS = { top: 10, bottom: 24, left: 48 };
const MAX_BAR_WIDTH = 22;
const MIN_LABEL_SPACING = 40;
const COLORS = { revenue: 'accent', cost: 'muted', margin: 'foreground' } as const;

/** Revenue and cost as pairs of bars, and margin as a line. The list below it has the values. */
export function RevenueChart({ months }: { months: Schema<'RevenueMonth'>[] }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate, formatNumber } = useFormatter();
  const palette = usePalette();
  const [width, setWidth] = useState(0);

  const ticks = listAxisTicks(
    months.flatMap(month => [month.revenue, month.cost, month.margin].map(Number))
  );
  const [min, max] = [Math.min(...ticks), Math.max(...ticks)];
  const slotWidth = (width - INSETS.left) / months.length;
  const barWidth = Math.min(slotWidth * 0.36, MAX_BAR_WIDTH);
  const labelInterval = Math.ceil(MIN_LABEL_SPACING / slotWidth);
  const getX = (index: number): number => INSETS.left + slotWidth * (index + 0.5);
  const getY = (amount: number | string): number =>
    INSETS.top + ((max - Number(amount)) / (max - min)) * (HEIGHT - INSETS.top - INSETS.bottom);
  const labelProps = { fill: palette.muted, fontFamily: 'Inter-Regular', fontSize: 11 };
  const labelFormat =
    months.length > 12
      ? ({ month: 'numeric', year: '2-digit' } as const)
      : ({ month: 'short' } as const);

  // Hermes on iOS has no compact notation.
  function formatTick(tick: number): string {
    if (Math.abs(tick) >= 1e6) {
      return t('chart.millions', { value: formatNumber(tick / 1e6) });
    }
    return Math.abs(tick) >= 1e3
      ? t('chart.thousands', { value: formatNumber(tick / 1e3) })
      : formatNumber(tick);
  }

  function renderBar(x: number, amount: string, fill: string): ReactElement {
    return (
      <Rect
        x={x}
        y={getY(amount)}
        width={barWidth}
        height={getY(0) - getY(amount)}
        rx={2}
        fill={fill}
      />
    );
  }

  return (
    <Card className="gap-3 p-3.5">
      <Legend
        series={(['revenue', 'cost', 'margin'] as const).map(name => ({
          label: t(`revenue.${name}`),
          color: COLORS[name],
        }))}
      />
      <View
        accessible
        role="img"
        aria-label={t('revenue.chartLabel')}
        style={{ height: HEIGHT }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > INSETS.left && (
          <Svg width={width} height={HEIGHT}>
            {ticks.map(tick => (
              <Fragment key={tick}>
                <Line
                  x1={INSETS.left}
                  x2={width}
                  y1={getY(tick)}
                  y2={getY(tick)}
                  stroke={tick === 0 ? palette.muted : palette.border}
                />
                <SvgText {...labelProps} x={INSETS.left - 6} y={getY(tick) + 4} textAnchor="end">
                  {formatTick(tick)}
                </SvgText>
              </Fragment>
            ))}
            {months.map((month, index) => (
              <Fragment key={month.month}>
                {renderBar(getX(index) - barWidth, month.revenue, palette[COLORS.revenue])}
                {renderBar(getX(index), month.cost, palette[COLORS.cost])}
                {index % labelInterval === 0 && (
                  <SvgText {...labelProps} x={getX(index)} y={HEIGHT - 6} textAnchor="middle">
                    {formatDate(month.month, labelFormat)}
                  </SvgText>
                )}
              </Fragment>
            ))}
            <Polyline
              points={months
                .map((month, index) => `${getX(index)},${getY(month.margin)}`)
                .join(' ')}
              fill="none"
              stroke={palette[COLORS.margin]}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {months.map((month, index) => (
              <Circle
                key={month.month}
                cx={getX(index)}
                cy={getY(month.margin)}
                r={Math.min(3.5, barWidth)}
                fill={palette[COLORS.margin]}
                stroke={palette.card}
              />
            ))}
          </Svg>
        )}
      </View>
    </Card>
  );
}
