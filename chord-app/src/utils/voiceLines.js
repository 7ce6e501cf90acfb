// The geometry of the voice lines, in points. A scale is `{ low, high, height }`: the notes that it
// must hold, and the room for them.

// The heads of notes, each for scales of at least so many points a semitone. The last has no name.
const HEADS = [
  { from: 6.5, width: 23, height: 15, fontSize: 11 },
  { from: 1.9, width: 19, height: 11, fontSize: 9 },
  { from: -Infinity, width: 6, height: 4 },
];
const MAX_POINTS_PER_SEMITONE = 12;
const MARGIN = 12;

const pointsPerSemitone = ({ low, high, height }) =>
  Math.min(MAX_POINTS_PER_SEMITONE, (height - 2 * MARGIN) / Math.max(1, high - low));

export const headSize = (scale) => HEADS.find(({ from }) => pointsPerSemitone(scale) >= from);

export const heightOf = (note, scale) =>
  Math.round(scale.height / 2 - (note - (scale.low + scale.high) / 2) * pointsPerSemitone(scale));

/**
 * `[from, to]` for each voice between two lists of notes, as the engine's `movement` counts them: in
 * order, with voices splitting or merging where that moves them least.
 */
export function voicePairs(from, to) {
  if (from.length === 0 || to.length === 0) return [];
  if (from.length < to.length) return voicePairs(to, from).map(([a, b]) => [b, a]);
  // For each note of `to`, the cheapest pairs so far that end on it.
  let ways = [{ cost: Math.abs(from[0] - to[0]), pairs: [[from[0], to[0]]] }];
  for (const note of from.slice(1)) {
    ways = to.slice(0, ways.length + 1).map((target, index) => {
      const [merged, next] = [ways[index], ways[index - 1]];
      const { cost, pairs } = !merged || next?.cost <= merged.cost ? next : merged;
      return { cost: cost + Math.abs(note - target), pairs: [...pairs, [note, target]] };
    });
  }
  return ways.at(-1).pairs;
}

/**
 * Each note's `{ note, x, y }`, with x from the column's centre. Notes too close for their heads
 * stand side by side, as seconds do on a stave.
 */
export function noteHeads(notes, scale) {
  const head = headSize(scale);
  const ys = notes.map((note) => heightOf(note, scale));
  const touches = (index) => ys[index] - ys[index + 1] < head.height;
  let side = 0;
  return notes.map((note, index) => {
    side = touches(index - 1) ? -side : touches(index) ? -1 : 0;
    return { note, x: (side * (head.width + 1)) / 2, y: ys[index] };
  });
}

/** The path of a head with corners of some radius. */
export function headPath(x, y, { width, height }, radius) {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx, dy) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const sides = `h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}`;
  return `M${x - across / 2} ${y - height / 2}${sides}v${-down}${corner(1, -1)}z`;
}
