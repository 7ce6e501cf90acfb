import Svg, { Circle, Path } from 'react-native-svg';

import { COLORS, HAND_COLORS, PIANO_COLORS } from '../../constants/tokens';
import { isBlackKey } from '../../engine';
import { useHandsAndDegrees } from '../../stores/handsAndDegrees';
import { BLACK_KEY_SCALE, edgesOf, handRanges, keyBox, notesBetween } from '../../utils/keyLayout';
import { keysPath } from '../../utils/keyPaths';

// In the drawing's own units, of which a white key is ten wide.
const KEY = 10;
const HEIGHT = 30;
const HAND_ROW = 5;
const FEWEST_OCTAVES = 3;
const SHOWN_HEIGHT = 36;

// Every row of a list, and most lists, have the same keys at rest.
const restingPaths = new Map();

function whiteAndBlack(notes, size) {
  const white = notes.filter((note) => !isBlackKey(note));
  return [keysPath(white, size), keysPath(notes.filter(isBlackKey), size)];
}

function keysAtRest(size) {
  const count = size.highest - size.lowest;
  if (!restingPaths.has(count)) {
    restingPaths.set(count, whiteAndBlack(notesBetween(size.lowest, size.highest), size));
  }
  return restingPaths.get(count);
}

const FILLS = [PIANO_COLORS.white[0], PIANO_COLORS.case, COLORS.purple, COLORS.lilac];

/** A Voicing on whole octaves around `low` to `high`. It is a few paths, so long lists stay quick. */
export default function MiniKeyboard({ voicing, low, high }) {
  const hands = useHandsAndDegrees(voicing)?.hands;
  const lowest = low - (low % 12);
  const octaves = Math.max(FEWEST_OCTAVES, Math.ceil((high - lowest) / 12));
  const highest = lowest + 12 * octaves;
  const size = { lowest, highest, keyWidth: KEY, keyHeight: HEIGHT, radius: 0 };
  const paths = [...keysAtRest(size), ...whiteAndBlack(voicing.notes, size)];
  const bass = voicing.notes.includes(voicing.bass) && keyBox(voicing.bass, lowest);
  const bracket = ([hand, range]) => {
    const [left, right] = edgesOf(range, lowest);
    const d = `M${left * KEY} ${HEIGHT + 3}H${right * KEY}`;
    return <Path key={hand} d={d} stroke={COLORS[HAND_COLORS[hand]]} strokeWidth={2} />;
  };
  return (
    <Svg
      width="100%"
      height={SHOWN_HEIGHT}
      viewBox={`0 0 ${(7 * octaves + 1) * KEY} ${HEIGHT + HAND_ROW}`}
      preserveAspectRatio="xMinYMid meet"
    >
      {FILLS.map((fill, index) => (
        <Path
          key={fill}
          d={paths[index]}
          fill={fill}
          stroke={PIANO_COLORS.case}
          strokeWidth={0.6}
        />
      ))}
      {bass && (
        <Circle
          cx={bass.centre * KEY}
          cy={(bass.black ? HEIGHT * BLACK_KEY_SCALE : HEIGHT) - 5}
          r={2.8}
          fill={COLORS.amber}
          stroke={COLORS.onBright}
        />
      )}
      {handRanges(hands).map(bracket)}
    </Svg>
  );
}
