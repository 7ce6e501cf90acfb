import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '../../constants/tokens';
import { usePlaybackStore } from '../../stores/playbackStore';

export default function BeatDots({ count }) {
  const beat = usePlaybackStore((state) => state.beat);
  return (
    <View aria-hidden testID="beats" style={styles.dots}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === beat && (index === 0 ? styles.downbeat : styles.beat)]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACE.xs },
  dot: {
    width: SPACE.sm,
    height: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.control,
  },
  beat: { backgroundColor: COLORS.teal },
  downbeat: { backgroundColor: COLORS.gold },
});
