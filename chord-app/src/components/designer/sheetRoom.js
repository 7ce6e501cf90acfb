import { HEADER_HEIGHT } from '../../constants/tokens';

const LEAST_SHEET_HEIGHT = 460;
const EASY_SHEET_HEIGHT = 520;
// Enough for the cards and the voice lines, which come before the sheet's ease.
const EASY_ROOM = 250;
// Less than this would show only the top of the cards.
const LEAST_ROOM = 120;

/** How many points under the header the step sheet can leave in view. */
export function roomAboveSheet(height, insets) {
  const shared = height - insets.top - HEADER_HEIGHT - insets.bottom;
  const most = shared - LEAST_SHEET_HEIGHT;
  if (most < LEAST_ROOM) return 0;
  return Math.max(Math.min(most, EASY_ROOM), shared - EASY_SHEET_HEIGHT);
}
