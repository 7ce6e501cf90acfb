import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { COLORS, FONTS, HAND_COLORS } from '../../constants/tokens';
import { shortName } from '../../engine';
import {
  hasRoomForNames,
  HEAD,
  headPath,
  heightOf,
  noteHeads,
  voicePairs,
} from '../../utils/voiceLines';

const DOT = { width: 8, height: 5 };
// The hands differ in shape as well as colour.
const PARTS = {
  left: { color: COLORS[HAND_COLORS.left], roundness: 0.25 },
  right: { color: COLORS[HAND_COLORS.right], roundness: 1 },
  melody: { color: COLORS.text, roundness: 1 },
};
const HELD_WIDTH = 4;
const MOVING_WIDTH = 1.5;
const PIN_PADDING = 3;

/**
 * One step's notes, and the lines that lead to them from the notes `before`. It is drawn over the
 * column before too, as far as that one's centre.
 */
function VoiceLines({ chord, voicing, before, pinned, melody, scale, width, showHands }) {
  const named = hasRoomForNames(scale);
  const head = named ? HEAD : DOT;
  const headsOf = (notes) =>
    noteHeads(notes, scale).map((each) => (named ? each : { ...each, x: 0 }));
  const heads = headsOf(voicing.notes);
  const headsBefore = headsOf(before);
  // A line leaves its column level, so that it never runs behind another note's head.
  const level = named ? HEAD.width : DOT.width;
  const partOf = (note) =>
    note === melody ? 'melody' : showHands && voicing.hands.left.includes(note) ? 'left' : 'right';

  const paths = {};
  const draw = (note, kind, path) => {
    const part = (paths[partOf(note)] ??= { heads: '', held: '', moving: '' });
    part[kind] += path;
  };
  for (const [from, to] of voicePairs(before, voicing.notes)) {
    const start = headsBefore[before.indexOf(from)];
    const end = heads[voicing.notes.indexOf(to)];
    const line = `M${start.x + head.width / 2} ${start.y}H${level}L${width - level} ${end.y}`;
    draw(to, from === to ? 'held' : 'moving', `${line}H${width + end.x}`);
  }
  for (const { note, x, y } of heads) {
    const radius = (PARTS[partOf(note)].roundness * head.height) / 2;
    draw(note, 'heads', headPath(width + x, y, head, radius));
  }
  const [bottom, top] = [voicing.rangeLow, voicing.rangeHigh].map((note) => heightOf(note, scale));
  const frame = {
    width: 2 * (level + PIN_PADDING),
    height: bottom - top + head.height + 2 * PIN_PADDING,
  };

  return (
    <Svg
      aria-hidden
      width={width * 1.5}
      height={scale.height}
      style={[styles.lines, { left: -width / 2 }]}
    >
      {pinned && (
        <Path
          testID="pinned-notes"
          d={headPath(width, (top + bottom) / 2, frame, PIN_PADDING)}
          fill="none"
          stroke={COLORS.amber}
          strokeDasharray="3 3"
        />
      )}
      {Object.entries(paths).map(([part, { held, moving }]) => [
        held !== '' && <Line key={`${part} held`} d={held} part={part} strokeWidth={HELD_WIDTH} />,
        moving !== '' && (
          <Line key={`${part} moving`} d={moving} part={part} strokeWidth={MOVING_WIDTH} />
        ),
      ])}
      {Object.entries(paths).map(([part, path]) => (
        <Path key={part} testID={`${part}-notes`} d={path.heads} fill={PARTS[part].color} />
      ))}
      {named &&
        heads.map(({ note, x, y }, index) => (
          <Text key={index} x={width + x} y={y + 4} {...NAME}>
            {shortName(chord, note)}
          </Text>
        ))}
    </Svg>
  );
}

export default memo(VoiceLines);

const NAME = {
  fill: COLORS.onBright,
  fontFamily: FONTS.musicBold,
  fontSize: 11,
  textAnchor: 'middle',
};

const Line = ({ part, ...props }) => <Path fill="none" stroke={PARTS[part].color} {...props} />;

const styles = StyleSheet.create({
  lines: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
