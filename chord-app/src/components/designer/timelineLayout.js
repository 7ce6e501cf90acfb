import { SPACE, TOUCH_TARGET } from '../../constants/tokens';

export const OVERVIEW_HEIGHT = TOUCH_TARGET + SPACE.sm;
export const CARD_HEIGHT = 68;
/** The strip left of the cards that names the pitches. */
export const GUTTER = 26;
/** The overview, the cards and voice lines that can be read in comfort. */
export const WANTED_HEIGHT = 328;

const CELL_WIDTH = { min: 78, max: 120, maxWide: 250 };

/** The width of one step. A few steps widen to fill the view. */
export function cellWidthFor(count, viewWidth, wide) {
  const widest = wide ? CELL_WIDTH.maxWide : CELL_WIDTH.max;
  return Math.max(CELL_WIDTH.min, Math.min(widest, Math.floor(viewWidth / count)));
}
