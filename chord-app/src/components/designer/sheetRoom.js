import { HEADER_HEIGHT } from '../../constants/tokens';

const LEAST_SHEET_HEIGHT = 460;
// Less than this would show only the top of the cards.
const LEAST_ROOM = 120;

/** How many points under the header the step sheet can leave in view. */
export function roomAboveSheet(height, insets) {
  const room = height - insets.top - HEADER_HEIGHT - LEAST_SHEET_HEIGHT - insets.bottom;
  return room < LEAST_ROOM ? 0 : room;
}
