import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

/** The sheet moves clear of a phone's keyboard only for a field that is made of its own input. */
export const SHEET_INPUT = { Input: BottomSheetTextInput };
