import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACE } from '../../constants/tokens';
import { useStep } from '../../stores/voicedSteps';
import { nameWithOctave } from '../../utils/voicingText';
import Keyboard61 from '../chord/Keyboard61';
import ErrorText from '../ErrorText';
import MelodyTapper from './MelodyTapper';
import StepBar from './StepBar';
import StepControls from './StepControls';
import StepNotes from './StepNotes';
import StepReadout from './StepReadout';
import StepTabs from './StepTabs';
import { useIsTyping } from './useIsTyping';
import VoicingChooser from './VoicingChooser';

/** What the sheet holds: a step as it sounds, one way of changing it, and the way to the others. */
export default function StepEditor({ id, stepId, locked, onSelect, onClose }) {
  const { t } = useTranslation();
  const [chosenTab, setTab] = useState('chord');
  // A phone's keyboard leaves room for the fields alone.
  const typing = useIsTyping();
  const place = useStep(id, stepId, ({ step, voiced }) => ({ step, voiced }));
  if (!place) return null;
  const { step, voiced } = place;
  const tab = step.chord ? chosenTab : 'chord';
  const job = { id, step, voiced, locked };
  return (
    <View
      testID="step-sheet"
      role="dialog"
      aria-label={t(step.chord ? 'step.title' : 'step.rest')}
      style={styles.editor}
    >
      {step.chord && <StepTabs selected={tab} onSelect={setTab} />}
      {tab === 'notes' ? (
        <StepNotes key={stepId} {...job} onClose={onClose} />
      ) : (
        <StepReadout voiced={voiced} onClose={onClose} />
      )}
      {tab === 'chord' && step.chord && !typing && (
        <Keyboard61 chord={voiced.chord} voicing={voiced.voicing} compact />
      )}
      {tab === 'chord' && <StepControls {...job} />}
      {tab === 'voicing' && <VoicingChooser key={stepId} {...job} />}
      {tab === 'melody' && <MelodyTapper {...job} onSelect={onSelect} />}
      <ErrorText style={styles.missed}>
        {voiced.missedTopNote &&
          t('step.topMissed', { name: nameWithOctave(step.chord, step.topNote) })}
      </ErrorText>
      {!typing && <StepBar id={id} stepId={stepId} locked={locked} onSelect={onSelect} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, backgroundColor: COLORS.page },
  missed: { paddingHorizontal: SPACE.md },
});
