import { StyleSheet, View } from 'react-native';

import { READING_WIDTH, SPACE } from '../../constants/tokens';
import { changeProgression, choosePreset } from '../../stores/progressionsStore';
import ReadingColumn from '../ReadingColumn';
import PlayheadKeyboard from './PlayheadKeyboard';
import PresetChips from './PresetChips';
import RhythmControls from './RhythmControls';
import ToolBar from './ToolBar';
import TransportBar from './TransportBar';
import VoicingControls from './VoicingControls';

const PANELS = { voicing: VoicingControls, rhythm: RhythmControls };

/** All that lies under the timeline. An open `tool`, or typing, takes the keyboard's room. */
export default function DesignerControls({ progression, empty, locked, tool, onTool }) {
  const { id, voicing } = progression;
  const change = (changes) => changeProgression(id, changes);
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
      <TransportBar progression={progression} empty={empty} locked={locked} onChange={change} />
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
