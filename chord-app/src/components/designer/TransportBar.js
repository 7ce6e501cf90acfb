import Metronome from 'lucide-react-native/icons/metronome';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACE } from '../../constants/tokens';
import { playProgression, stopSound, usePlaybackStore } from '../../stores/playbackStore';
import Button from '../Button';
import BeatDots from './BeatDots';
import PlayFromButton from './PlayFromButton';
import UndoButtons from './UndoButtons';

const TOGGLE_ICONS = { loop: Repeat, metronome: Metronome };

function TransportBar({ id, beatsPerBar, empty, locked, onChange, ...toggles }) {
  const { t } = useTranslation();
  const playing = usePlaybackStore((state) => state.playingId === id);
  return (
    <View style={styles.bar}>
      <Button
        iconOnly
        kind="play"
        icon={playing ? Square : Play}
        label={t(playing ? 'designer.stop' : 'designer.play')}
        disabled={empty}
        onPress={() => (playing ? stopSound() : playProgression(id))}
        style={styles.play}
      />
      <View style={styles.readout}>
        {playing ? <BeatDots count={beatsPerBar} /> : <PlayFromButton id={id} />}
      </View>
      <UndoButtons id={id} locked={locked} />
      {Object.entries(TOGGLE_ICONS).map(([field, icon]) => (
        <Button
          key={field}
          iconOnly
          role="switch"
          aria-checked={toggles[field]}
          kind={toggles[field] ? 'play' : 'transport'}
          icon={icon}
          label={t(`designer.${field}`)}
          locked={locked}
          onPress={() => onChange({ [field]: !toggles[field] })}
        />
      ))}
    </View>
  );
}

export default memo(TransportBar);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    backgroundColor: COLORS.strip,
  },
  play: { width: SPACE.xxl, height: SPACE.xxl },
  readout: { flex: 1, alignItems: 'flex-start' },
});
