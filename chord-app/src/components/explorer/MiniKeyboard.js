import Svg, { Circle, Path } from 'react-native-svg';

import { COLORS, HAND_COLORS, PIANO_COLORS } from '../../constants/tokens';
import { BLACK_KEY_SCALE, keyBox, notesBetween } from '../../utils/keyLayout';

// In the drawing's own units, of which a white key is ten wide.
const KEY = 10;
const HEIGHT = 30;
const HAND_ROW = 5;
const FEWEST_OCTAVES = 3;
const SHOWN_HEIGHT = 36;

function keysPath(boxes, black) {
  const height = black ? HEIGHT * BLACK_KEY_SCALE : HEIGHT;
  return boxes
    .filter((box) => box.black === black)
    .map(({ left, width }) => `M${left * KEY} 0h${width * KEY}v${height}h${-width * KEY}z`)
    .join('');
}

/** A Voicing on whole octaves around `low` to `high`. It is a few paths, so long lists stay quick. */
export default function MiniKeyboard({ voicing, low, high, showHands }) {
  const first = low - (low % 12);
  const octaves = Math.max(FEWEST_OCTAVES, Math.ceil((high - first) / 12));
  const box = (note) => keyBox(note, first);
  const all = notesBetween(first, first + 12 * octaves).map(box);
  const lit = voicing.notes.map(box);
  const bass = lit[0];
  const layers = [
    [all, false, PIANO_COLORS.white[0]],
    [lit, false, COLORS.purple],
    [all, true, PIANO_COLORS.case],
    [lit, true, COLORS.lilac],
  ];
  const hands = Object.entries(voicing.hands).filter(([, notes]) => showHands && notes.length > 0);
  return (
    <Svg
      width="100%"
      height={SHOWN_HEIGHT}
      viewBox={`0 0 ${(7 * octaves + 1) * KEY} ${HEIGHT + HAND_ROW}`}
      preserveAspectRatio="xMinYMid meet"
    >
      {layers.map(([boxes, black, fill]) => (
        <Path
          key={fill}
          d={keysPath(boxes, black)}
          fill={fill}
          stroke={PIANO_COLORS.case}
          strokeWidth={0.6}
        />
      ))}
      <Circle
        cx={bass.centre * KEY}
        cy={(bass.black ? HEIGHT * BLACK_KEY_SCALE : HEIGHT) - 5}
        r={2.8}
        fill={COLORS.amber}
        stroke={COLORS.onBright}
      />
      {hands.map(([hand, notes]) => {
        const last = box(notes[notes.length - 1]);
        const d = `M${box(notes[0]).left * KEY} ${HEIGHT + 3}H${(last.left + last.width) * KEY}`;
        return <Path key={hand} d={d} stroke={COLORS[HAND_COLORS[hand]]} strokeWidth={2} />;
      })}
    </Svg>
  );
}
