import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import DesignerControls from '../components/designer/DesignerControls';
import DesignerPage from '../components/designer/DesignerPage';
import { roomAboveSheet } from '../components/designer/sheetRoom';
import StepSheet from '../components/designer/StepSheet';
import StepsArea from '../components/designer/StepsArea';
import { CARD_HEIGHT, OVERVIEW_HEIGHT, WANTED_HEIGHT } from '../components/designer/timelineLayout';
import ReadOnlyBanner from '../components/progressions/ReadOnlyBanner';
import { chooseStep, useChosenStep } from '../stores/chosenStep';
import { passGate, useLocks } from '../stores/gate';
import { stopSound } from '../stores/playbackStore';
import { shieldTap } from '../stores/tapShield';
import { useProgression, useStep } from '../stores/voicedSteps';
import { useScreenShape } from '../utils/useScreenShape';

/** The sheet of the chosen step. Deleting the step closes it for good, so Undo does not reopen it. */
function ChosenSheet({ id, onClose, ...props }) {
  const stepId = useChosenStep();
  const exists = useStep(id, stepId, () => true);
  useEffect(() => {
    if (!exists) onClose();
  }, [exists, onClose]);
  return (
    exists && (
      <StepSheet id={id} stepId={stepId} onSelect={chooseStep} onClose={onClose} {...props} />
    )
  );
}

export default function DesignerScreen({ navigation, route }) {
  const { id } = route.params;
  const locked = useLocks()('editProgressions');
  const { height, tall } = useScreenShape();
  const insets = useSafeAreaInsets();
  // What is unfolded: 'typing', 'voicing', 'rhythm' or nothing.
  const [tool, setTool] = useState(null);
  const [editing, setEditing] = useState(false);
  const empty = useProgression(id, ({ steps }) => steps.length === 0);
  useEffect(() => navigation.addListener('beforeRemove', () => stopSound()), [navigation]);
  useEffect(() => () => chooseStep(null), [id]);
  // Another browser window may delete the progression.
  const gone = empty === undefined;
  useEffect(() => {
    if (gone) navigation.popToTop();
  }, [gone, navigation]);
  const openStep = useCallback((stepId) => {
    chooseStep(stepId);
    setEditing(true);
  }, []);
  if (gone) return null;

  const unfold = (name) => {
    shieldTap();
    setTool(name);
  };
  const type = (typing) => {
    setEditing(false);
    setTool(typing ? 'typing' : null);
  };
  const insert = () =>
    passGate('editProgressions') && navigation.navigate('InsertChord', { insertInto: id });

  const above = Math.min(WANTED_HEIGHT, roomAboveSheet(height, insets));
  const hasPanel = tool === 'voicing' || tool === 'rhythm';
  let room = hasPanel && !tall ? styles.cardsOnly : styles.fill;
  if (editing) room = above > 0 ? { height: above } : styles.cardsOnly;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <DesignerPage id={id} empty={empty} onBack={navigation.goBack}>
        {locked && !editing && <ReadOnlyBanner />}
        <StepsArea
          id={id}
          locked={locked}
          typing={tool === 'typing' && !editing}
          editing={editing}
          onTyping={type}
          onInsert={insert}
          onOpen={openStep}
          style={[styles.timeline, room]}
        />
        {!editing && (
          <DesignerControls id={id} empty={empty} locked={locked} tool={tool} onTool={unfold} />
        )}
      </DesignerPage>
      {editing && (
        <ChosenSheet id={id} locked={locked} above={above} onClose={() => setEditing(false)} />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  timeline: { overflow: 'hidden' },
  cardsOnly: { height: OVERVIEW_HEIGHT + CARD_HEIGHT },
});
