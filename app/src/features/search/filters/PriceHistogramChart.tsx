import { formatDollars } from '@quadlet/core/listings/format';
import type { PriceHistogram } from '@quadlet/core/search/results';
import { View } from 'react-native';
import { Row } from '../../../ui/Layout';
import { createThemedStyles, sizes, spacing } from '../../../ui/theme';

const CHART_HEIGHT = sizes.control;
const MIN_BAR_HEIGHT = spacing.xs;

interface PriceHistogramChartProps {
  histogram: PriceHistogram;
  minPrice?: number;
  maxPrice?: number;
}

export function PriceHistogramChart({
  histogram: { barWidth, counts },
  minPrice = 0,
  maxPrice = Infinity,
}: PriceHistogramChartProps) {
  const styles = useStyles();
  const maxCount = Math.max(0, ...counts);
  const lastIndex = counts.length - 1;
  const label =
    maxCount > 0
      ? `Price chart. The most common price is about ${formatDollars(counts.indexOf(maxCount) * barWidth)}`
      : 'Price chart with no listings';

  const getBarHeight = (count: number) =>
    count === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (count / maxCount) * CHART_HEIGHT);
  const isInRange = (index: number) =>
    index * barWidth < maxPrice && (index === lastIndex || (index + 1) * barWidth > minPrice);

  return (
    <Row accessible role="img" aria-label={label} style={styles.chart}>
      {counts.map((count, index) => (
        <View
          key={index}
          style={[styles.bar, isInRange(index) && styles.inRange, { height: getBarHeight(count) }]}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: {
    alignItems: 'flex-end',
    gap: spacing.xs / 2,
    height: CHART_HEIGHT,
    borderBottomWidth: 2,
    borderBottomColor: colors.borderStrong,
  },
  bar: {
    flex: 1,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.border,
  },
  inRange: { backgroundColor: colors.accent },
}));
