import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { READING_WIDTH, SPACE } from '../../constants/tokens';
import { changeProgression, choosePreset } from '../../stores/progressionsStore';
import { useFields } from '../../stores/voicedSteps';
import ReadingColumn from '../ReadingColumn';
import PlayheadKeyboard from './PlayheadKeyboard';
import PresetChips from './PresetChips';
import RhythmControls from './RhythmControls';
import ToolBar from './ToolBar';
import TransportBar from './TransportBar';
import VoicingControls from './VoicingControls';

const PANELS = { voicing: VoicingControls, rhythm: RhythmControls };

/** All that lies under the timeline. An open `tool`, or typing, takes the keyboard's room. */
export default function DesignerControls({ id, empty, locked, tool, onTool }) {
  const progression = useFields(id);
  const { voicing, beatsPerBar, loop, metronome } = progression;
  const change = useCallback((changes) => changeProgression(id, changes), [id]);
  const Panel = PANELS[tool];
  return (
    <>
      <View style={styles.rows}>
        <PresetChips
          voicing={voicing}
          locked={locked}
          onSelect={(preset) => choosePreset(id, preset)}
        />
        <ToolBar progression={progression} locked={locked} open={tool} onOpen={onTool} />
      </View>
      {Panel && (
        <ReadingColumn key={tool}>
          <Panel progression={progression} locked={locked} onChange={change} />
        </ReadingColumn>
      )}
      {!tool && !empty && <PlayheadKeyboard id={id} />}
      <TransportBar
        id={id}
        beatsPerBar={beatsPerBar}
        loop={loop}
        metronome={metronome}
        empty={empty}
        locked={locked}
        onChange={change}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rows: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READING_WIDTH,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
});
