import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, FONTS, HAND_COLORS } from '../../constants/tokens';
import { shortName } from '../../engine';
import { headPath, headSize, noteHeads, voicePairs } from '../../utils/voiceLines';
import { Path, Svg, Text } from '../base/drawing';

// The hands differ in shape as well as colour.
const PARTS = {
  left: { color: COLORS[HAND_COLORS.left], roundness: 0.25 },
  right: { color: COLORS[HAND_COLORS.right], roundness: 1 },
  melody: { color: COLORS.text, roundness: 1 },
};
// How each layer is painted in a part's colour, from the back.
const LAYERS = {
  moving: (stroke) => ({ stroke, fill: 'none', strokeWidth: 1.25 }),
  held: (stroke, head) => ({ stroke, fill: 'none', strokeWidth: Math.max(2.5, head.height / 4) }),
  heads: (fill) => ({ fill, stroke: COLORS.page }),
};
const NAME = { fill: COLORS.onBright, fontFamily: FONTS.musicBold, textAnchor: 'middle' };
const PIN = { fill: 'none', stroke: COLORS.amber, strokeDasharray: '3 3' };
const PIN_PADDING = 3;

/**
 * One step's notes, and the lines that lead to them from the notes `before`. The picture starts at
 * the centre of the column before, so its own centre is at `width`.
 */
function VoiceLines({ chord, voicing, before, pinned, melody, scale, width, hands }) {
  const { notes } = voicing;
  const head = headSize(scale);
  const [headsBefore, heads] = [noteHeads(before, scale), noteHeads(notes, scale)];
  // Lines run level this far from a column's centre, which is clear of heads that stand abreast.
  const level = head.width;
  const partOf = (note) =>
    note === melody ? 'melody' : hands?.left.includes(note) ? 'left' : 'right';

  const paths = { moving: {}, held: {}, heads: {} };
  const draw = (layer, note, path) =>
    (paths[layer][partOf(note)] = (paths[layer][partOf(note)] ?? '') + path);
  for (const [from, to] of voicePairs(before, notes)) {
    const [start, end] = [headsBefore[before.indexOf(from)], heads[notes.indexOf(to)]];
    // A left head's own column draws its line as far as `level`, behind the head beside it.
    const startX = start.x < 0 ? level : start.x + head.width / 2;
    const line = `M${startX} ${start.y}H${level}L${width - level} ${end.y}H${width + end.x}`;
    draw(from === to ? 'held' : 'moving', to, line);
  }
  for (const { note, x, y } of heads) {
    const radius = (PARTS[partOf(note)].roundness * head.height) / 2;
    if (x < 0) draw('moving', note, `M${width + x} ${y}H${width + level}`);
    draw('heads', note, headPath(width + x, y, head, radius));
  }
  const [bottom, top] = [heads[0].y, heads.at(-1).y];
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
          {...PIN}
        />
      )}
      {Object.entries(LAYERS).map(([layer, paint]) =>
        Object.entries(paths[layer]).map(([part, d]) => (
          <Path key={part} testID={`${part}-${layer}`} d={d} {...paint(PARTS[part].color, head)} />
        ))
      )}
      {head.fontSize &&
        heads.map(({ note, x, y }, index) => (
          <Text
            key={index}
            x={width + x}
            y={y + head.fontSize * 0.36}
            fontSize={head.fontSize}
            {...NAME}
          >
            {shortName(chord, note)}
          </Text>
        ))}
    </Svg>
  );
}

export default memo(VoiceLines);

const styles = StyleSheet.create({
  lines: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
