import { StyleSheet } from 'react-native';

// The browser's own elements. react-native-svg wraps each in components that cost several times more.

export const Svg = ({ style, ...props }) => <svg style={StyleSheet.flatten(style)} {...props} />;
export const Path = ({ testID, ...props }) => <path data-testid={testID} {...props} />;
export const Text = 'text';
