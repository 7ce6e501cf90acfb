import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS, PIANO_COLORS } from '../../constants/tokens';
import { LOWEST_NOTE } from '../../engine';
import { keyBox, WHITE_KEY_COUNT } from '../../utils/keyLayout';
import { keysPath } from '../../utils/keyPaths';
import { useSurface } from './keyInput';
import { useFingers } from './useFingers';

const SINK = 2;

/**
 * The one view that takes every finger, and scrolls with the strips `above` and `below` it. Held
 * keys are drawn over its `children`, which a touch never redraws.
 */
export default function KeySurface({ size, scroll, onKey, above, below, targets, children }) {
  const [held, fingers] = useFingers(size, onKey);
  const surface = useSurface(fingers, scroll.scrolledBy);
  return (
    <ScrollView
      {...scroll.scrollProps}
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      // A hand that shifts on its chord is not scrolling.
      scrollEnabled={held.length < 2}
      // iOS scrolls without cancelling the touch.
      onScrollBeginDrag={fingers.cancelAll}
    >
      <View style={{ width: size.keyWidth * WHITE_KEY_COUNT }}>
        {above}
        <View testID="keys" {...surface} style={[{ height: size.keyHeight }, surface.style]}>
          <View aria-hidden style={styles.picture}>
            {children}
            {held.map((note) => (
              <HeldKey key={note} note={note} size={size} />
            ))}
          </View>
          {targets}
        </View>
        {below}
      </View>
    </ScrollView>
  );
}

// A drawing of its own, because Android repaints the whole of an SVG for any change in it.
function HeldKey({ note, size }) {
  const box = keyBox(note, LOWEST_NOTE);
  const [left, width] = [box.left * size.keyWidth, box.width * size.keyWidth];
  const height = size.keyHeight + SINK;
  return (
    <Svg
      testID={`held-${note}`}
      width={width}
      height={height}
      viewBox={`${left} 0 ${width} ${height}`}
      style={[styles.held, { left }]}
    >
      <Path
        d={keysPath([note], { ...size, keyHeight: height })}
        fill={COLORS.teal}
        stroke={PIANO_COLORS.case}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  picture: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  held: { position: 'absolute' },
});
