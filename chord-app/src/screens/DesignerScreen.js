import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import Button from '../components/Button';
import ChartField from '../components/designer/ChartField';
import DesignerPage from '../components/designer/DesignerPage';
import GrooveControls from '../components/designer/GrooveControls';
import KeyControl from '../components/designer/KeyControl';
import PlayheadKeyboard from '../components/designer/PlayheadKeyboard';
import PresetChips from '../components/designer/PresetChips';
import { TIMELINE_HEIGHT } from '../components/designer/StepCard';
import StepSheet from '../components/designer/StepSheet';
import StepStrip from '../components/designer/StepStrip';
import TransportBar from '../components/designer/TransportBar';
import VoicingControl from '../components/designer/VoicingControl';
import EmptyState from '../components/EmptyState';
import ReadOnlyBanner from '../components/progressions/ReadOnlyBanner';
import ReadingColumn from '../components/ReadingColumn';
import { COLORS, SPACE } from '../constants/tokens';
import { passGate, useLocks } from '../stores/gate';
import { stopSound } from '../stores/playbackStore';
import { changeProgression, choosePreset } from '../stores/progressionsStore';
import { useProgression } from '../stores/voicedSteps';

export default function DesignerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const locked = useLocks()('editProgressions');
  const [stepId, setStepId] = useState(null);
  const [editing, setEditing] = useState(false);
  const progression = useProgression(id, ({ progression: { updatedAt, ...fields } }) => fields);
  const empty = useProgression(id, ({ steps }) => steps.length === 0);
  const stepExists = useProgression(id, ({ steps }) => steps.some((step) => step.id === stepId));
  useEffect(() => navigation.addListener('beforeRemove', () => stopSound()), [navigation]);
  // Another browser window may delete the progression.
  const gone = !progression;
  useEffect(() => {
    if (gone) navigation.popToTop();
  }, [gone, navigation]);
  // A step that is deleted closes its sheet for good, so Undo does not bring the sheet back.
  if (editing && !stepExists) setEditing(false);
  if (gone) return null;

  const change = (changes) => changeProgression(id, changes);
  const openStep = (opened) => {
    setStepId(opened);
    setEditing(true);
  };
  const insert = () =>
    passGate('editProgressions') && navigation.navigate('InsertChord', { insertInto: id });

  return (
    <GestureHandlerRootView style={styles.fill}>
      <DesignerPage progression={progression} empty={empty} onBack={navigation.goBack}>
        {locked && !editing && <ReadOnlyBanner />}
        <View style={styles.timeline}>
          {empty ? (
            <EmptyState message={t('designer.addFirst')} hint={t('designer.addHint')} />
          ) : (
            <StepStrip id={id} selectedId={editing ? stepId : null} onOpen={openStep} />
          )}
          <Button
            iconOnly
            kind="primary"
            icon={Plus}
            label={t('designer.addChord')}
            locked={locked}
            onPress={insert}
          />
        </View>
        {/* The sheet covers these, so they get out of the way of screen readers too. */}
        <View style={editing ? styles.covered : styles.fill}>
          <PresetChips
            voicing={progression.voicing}
            locked={locked}
            onSelect={(preset) => choosePreset(id, preset)}
            style={styles.presets}
          />
          <ReadingColumn>
            <ChartField progressionId={id} locked={locked} />
            <KeyControl id={id} locked={locked} />
            <VoicingControl voicing={progression.voicing} locked={locked} onChange={change} />
            <GrooveControls progression={progression} locked={locked} onChange={change} />
          </ReadingColumn>
          {!editing && <PlayheadKeyboard id={id} restingId={stepId} />}
          <TransportBar progression={progression} empty={empty} locked={locked} onChange={change} />
        </View>
      </DesignerPage>
      {editing && (
        <StepSheet id={id} stepId={stepId} locked={locked} onClose={() => setEditing(false)} />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  presets: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  covered: { display: 'none' },
  timeline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: TIMELINE_HEIGHT,
    paddingRight: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
});
