// Keys struck longer ago have passed their peak.
const TOGETHER_MS = 400;

/**
 * The level for keys struck together. They are summed outside our mixer, so this is set for the
 * worst case: it keeps the loudest set of each size, up to ten, under full scale.
 */
export const keyLevel = (count) => Math.min(1, (3 / count) ** 0.65);

/** Gives the level for each key as it is struck, by how many came just before it. */
export function createKeyLevels(clock) {
  let strikes = [];
  return (note) => {
    const atMs = clock.nowMs();
    const others = strikes.filter((each) => each.note !== note && atMs - each.atMs < TOGETHER_MS);
    strikes = [...others, { note, atMs }];
    return keyLevel(strikes.length);
  };
}
