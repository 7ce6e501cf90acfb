import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, FONTS, TOUCH_TARGET } from '../../constants/tokens';
import { noteRange, placesOf, useProgression } from '../../stores/voicedSteps';
import { Path, Svg, Text } from '../base/drawing';

const BAND = { top: 17, height: 24 };
const MIN_LABEL_GAP = 36;
const LABEL_WIDTH = 20;
const LABEL = { y: 12, fill: COLORS.muted, fontFamily: FONTS.regular, fontSize: 11 };

/** A block for each step, from its lowest note to its highest. */
function outline(voicings, [low, high], stepWidth) {
  const y = (note) => Math.round(BAND.top + (BAND.height * (high - note)) / (high - low + 1));
  const block = (each, index) =>
    each.length > 0
      ? `M${((index + 0.5) * stepWidth).toFixed(1)} ${y(each.at(-1))}V${y(each[0]) + 1}`
      : '';
  return voicings.map(block).join('');
}

/** `{ bar, x }` for every bar, or every 2nd, 4th, 8th…, as there is room. */
function barLabels(places, width) {
  const barWidth = width / places.at(-1).bar;
  const every = 2 ** Math.max(0, Math.ceil(Math.log2(MIN_LABEL_GAP / barWidth)));
  const phraseOf = (place) => place && Math.floor((place.bar - 1) / every);
  const labels = [];
  places.forEach((place, index) => {
    const x = Math.round((index * width) / places.length);
    const fits = x - (labels.at(-1)?.x ?? -Infinity) >= LABEL_WIDTH && x <= width - LABEL_WIDTH;
    if (fits && phraseOf(place) !== phraseOf(places[index - 1])) labels.push({ bar: place.bar, x });
  });
  return labels;
}

/** The overview's picture: the shape of the voicings, under bar numbers. */
function OverviewMap({ id, width }) {
  const { voicings, places, range } = useProgression(id, (record) => ({
    voicings: record.voicings,
    places: placesOf(record),
    range: noteRange(record),
  }));
  const stepWidth = width / voicings.length;
  const labels = barLabels(places, width);
  return (
    <Svg aria-hidden width={width} height={TOUCH_TARGET} style={styles.map}>
      <Path d={labels.map(({ x }) => `M${x} 0V${TOUCH_TARGET}`).join('')} stroke={COLORS.control} />
      <Path
        d={outline(voicings, range, stepWidth)}
        stroke={COLORS.muted}
        strokeOpacity={0.5}
        strokeWidth={stepWidth > 3 ? stepWidth - 1.5 : stepWidth}
      />
      {labels.map(({ bar, x }, index) => (
        <Text key={index} x={x + 3} {...LABEL}>
          {bar}
        </Text>
      ))}
    </Svg>
  );
}

export default memo(OverviewMap);

const styles = StyleSheet.create({ map: { position: 'absolute' } });
