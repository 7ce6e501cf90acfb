/** Movement from `many` notes to `few`: `costs[k]` is the best so far with k notes doubled up. */
function unevenMovement(many, few) {
  const spare = many.length - few.length;
  const costs = [Math.abs(many[0] - few[0])];
  for (let k = 1; k <= spare; k++) costs[k] = costs[k - 1] + Math.abs(many[k] - few[0]);
  for (let j = 1; j < few.length; j++) {
    let best = Infinity;
    for (let k = 0; k <= spare; k++) {
      const gap = many[j + k] - few[j];
      best = costs[k] = (costs[k] < best ? costs[k] : best) + (gap < 0 ? -gap : gap);
    }
  }
  return costs[spare];
}

/**
 * The semitones that the voices move between two voicings, matched in order. Where the counts
 * differ, voices split or merge in the cheapest way: 60 64 67 to 53 60 65 69 is 7 + 0 + 1 + 2.
 */
export function movement(from, to) {
  const count = from.length;
  if (count > to.length) return unevenMovement(from, to);
  if (count < to.length) return unevenMovement(to, from);
  let total = 0;
  for (let i = 0; i < count; i++) {
    const gap = from[i] - to[i];
    total += gap < 0 ? -gap : gap;
  }
  return total;
}
