import { StyleSheet, unstable_createElement as createElement } from 'react-native';

import { webProps } from './webProps';

/** For text that is only read: one element, where a Text also mounts three providers and its hooks. */
export default function PlainText({ style, ...props }) {
  return createElement('span', { ...webProps(props), style: [styles.text, style] });
}

const styles = StyleSheet.create({
  text: {
    position: 'relative',
    boxSizing: 'border-box',
    margin: 0,
    fontWeight: 'normal',
    textAlign: 'start',
    // A name in Arabic or Hebrew runs its own way.
    unicodeBidi: 'plaintext',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
});
