import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../components/Button';
import ChartField from '../components/designer/ChartField';
import DesignerPage from '../components/designer/DesignerPage';
import GrooveControls from '../components/designer/GrooveControls';
import PlayheadKeyboard from '../components/designer/PlayheadKeyboard';
import { CARD_HEIGHT } from '../components/designer/StepCard';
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
import { changeProgression } from '../stores/progressionsStore';
import { useVoicedPiece } from '../stores/voicedSteps';

export default function DesignerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const piece = useVoicedPiece(id);
  const locked = useLocks()('editProgressions');
  const [editing, setEditing] = useState({ stepId: null, open: false });
  const openStep = useCallback((stepId) => setEditing({ stepId, open: true }), []);
  const closeStep = useCallback(() => setEditing(({ stepId }) => ({ stepId, open: false })), []);
  const change = useCallback((changes) => changeProgression(id, changes), [id]);
  useEffect(() => navigation.addListener('beforeRemove', () => stopSound()), [navigation]);
  if (!piece) return null;

  const { progression, steps } = piece;
  const { style, tempo, swing, loop, metronome, countIn, beatsPerBar, voicing } = progression;
  const empty = steps.length === 0;
  const editIndex = editing.open ? steps.findIndex((step) => step.id === editing.stepId) : -1;
  // A step that is deleted closes its sheet for good, so Undo does not bring the sheet back.
  if (editing.open && editIndex < 0) closeStep();
  const insert = () =>
    passGate('editProgressions') && navigation.navigate('InsertChord', { insertInto: id });

  return (
    <View style={styles.screen}>
      <DesignerPage progression={progression} empty={empty} onBack={navigation.goBack}>
        {locked && <ReadOnlyBanner />}
        <View style={styles.timeline}>
          {empty ? (
            <EmptyState message={t('designer.addFirst')} hint={t('designer.addHint')} />
          ) : (
            <StepStrip
              piece={piece}
              selectedId={editing.open ? editing.stepId : null}
              onOpen={openStep}
            />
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
        {/* The sheet covers these, so they leave the way for screen readers too. */}
        <View style={[styles.screen, editIndex >= 0 && styles.covered]}>
          <ReadingColumn>
            <ChartField progressionId={id} locked={locked} />
            <VoicingControl voicing={voicing} locked={locked} onChange={change} />
            <GrooveControls {...{ style, tempo, swing, countIn, locked }} onChange={change} />
          </ReadingColumn>
          {editIndex < 0 && <PlayheadKeyboard piece={piece} restingId={editing.stepId} />}
          <TransportBar
            {...{ id, tempo, beatsPerBar, loop, metronome, empty, locked }}
            onChange={change}
          />
        </View>
      </DesignerPage>
      {editIndex >= 0 && (
        <StepSheet piece={piece} index={editIndex} locked={locked} onClose={closeStep} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { display: 'none' },
  timeline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: CARD_HEIGHT + SPACE.md,
    paddingRight: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
});
