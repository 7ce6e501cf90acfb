import { TextInput } from 'react-native';

/**
 * A browser keeps a field in view by itself. The sheet's own input would throw on losing the focus,
 * as react-native-web has no `currentlyFocusedInput`.
 */
export const SHEET_INPUT = { Input: TextInput };
