import { formatDollars } from '@quadlet/core/listings/format';
import type { PriceHistogram } from '@quadlet/core/search/results';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../ui/theme';
import { PriceHistogramChart } from './PriceHistogramChart';
import { SliderThumb } from './SliderThumb';

const emptyHistogram: PriceHistogram = { barWidth: 0, counts: [] };

interface PriceSliderProps {
  /** Undefined while it loads. The slider keeps its height meanwhile. */
  histogram: PriceHistogram | undefined;
  minPrice: number | undefined;
  maxPrice: number | undefined;
  /** A thumb at its end of the track reports `undefined`, which is an open bound. */
  onChange: (name: 'minPrice' | 'maxPrice', price: number | undefined) => void;
}

const formatBound = (price?: number) => (price === undefined ? 'Any' : formatDollars(price));

/** The price histogram, with a thumb for each bound. One step is one bar. */
export function PriceSlider({
  histogram = emptyHistogram,
  minPrice,
  maxPrice,
  onChange,
}: PriceSliderProps) {
  const [width, setWidth] = useState(0);
  const { barWidth, counts } = histogram;
  const stepCount = counts.length;
  const stepWidth = (width - sizes.touchTarget) / stepCount;
  const minStep = Math.min(Math.round((minPrice ?? 0) / barWidth), stepCount - 1);
  const maxStep = Math.min(Math.round((maxPrice ?? Infinity) / barWidth), stepCount);
  const convertToPrice = (step: number) =>
    step > 0 && step < stepCount ? step * barWidth : undefined;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.slider}>
      <View style={styles.chart}>
        <PriceHistogramChart histogram={histogram} minPrice={minPrice} maxPrice={maxPrice} />
      </View>
      {width > 0 && stepCount > 0 && (
        <>
          <SliderThumb
            label="Lowest price"
            valueText={formatBound(minPrice)}
            value={minStep}
            min={0}
            max={maxStep - 1}
            stepWidth={stepWidth}
            onChange={(step) => onChange('minPrice', convertToPrice(step))}
          />
          <SliderThumb
            label="Highest price"
            valueText={formatBound(maxPrice)}
            value={maxStep}
            min={minStep + 1}
            max={stepCount}
            stepWidth={stepWidth}
            onChange={(step) => onChange('maxPrice', convertToPrice(step))}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { marginHorizontal: -spacing.sm },
  // The track runs between the centers of the thumbs at its two ends.
  chart: { margin: sizes.touchTarget / 2, marginTop: spacing.none },
});
