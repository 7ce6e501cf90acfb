import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { chordSymbol, keyName, MELODY_RANGE } from '../../engine';
import { setTopNote } from '../../stores/stepEdits';
import { inMelodyRange } from '../../stores/stepVoicing';
import { useProgression } from '../../stores/voicedSteps';
import AppText from '../AppText';
import Button from '../Button';
import Keyboard61 from '../chord/Keyboard61';
import ErrorText from '../ErrorText';
import { heard } from './heard';
import MelodyNote from './MelodyNote';

// The keys start on the two octaves round the step's top note, or round this B4.
const USUAL_TOP = 71;
const LIMITS = { min: keyName(MELODY_RANGE.min), max: keyName(MELODY_RANGE.max) };

/** The chords before and after a step, past any rests. */
function neighbours({ steps }, stepId) {
  const played = steps.filter((step) => step.chord);
  const index = played.findIndex((step) => step.id === stepId);
  return { previous: played[index - 1], next: played[index + 1] };
}

/** One key for each chord: it sets the step's top note, sounds the step and goes to the next. */
export default function MelodyTapper({ id, step, locked, onSelect }) {
  const { t } = useTranslation();
  const { previous, next } = useProgression(id, (record) => neighbours(record, step.id));
  const nextId = next?.id;
  // The keys keep their letters, because no voicing is lit on them.
  const [range] = useState(() => [-11, 10].map((side) => (step.topNote ?? USUAL_TOP) + side));
  const [tapped, setTapped] = useState(null);
  if (tapped && tapped.stepId !== step.id) setTapped(null);
  const isRefused = tapped && !inMelodyRange(tapped.note);
  const isFinished = !next && tapped?.note === step.topNote;

  const set = (note) => heard(setTopNote, id, step.id, note);
  const tap = (note) => {
    setTapped({ note, stepId: step.id });
    if (inMelodyRange(note) && set(note) && next) onSelect(nextId);
  };
  return (
    <>
      <Keyboard61 steady range={range} markedNote={step.topNote} onKey={tap} />
      <ScrollView contentContainerStyle={styles.body}>
        {isRefused ? (
          <ErrorText style={styles.centred}>
            {t('step.melody.outside', { ...LIMITS, name: keyName(tapped.note) })}
          </ErrorText>
        ) : (
          <AppText size="small" color="muted" music aria-live="polite" style={styles.centred}>
            {t(isFinished ? 'step.melody.last' : 'step.melody.hint', {
              symbol: chordSymbol(step.chord),
            })}
          </AppText>
        )}
        <View style={styles.row}>
          <MelodyNote step={previous} />
          <MelodyNote step={step} isCurrent />
          <MelodyNote step={next} />
        </View>
        <View style={styles.row}>
          <Button
            label={t('step.melody.clear')}
            locked={locked && step.topNote !== null}
            disabled={step.topNote === null}
            onPress={() => set(null)}
          />
          <Button label={t('step.melody.skip')} disabled={!next} onPress={() => onSelect(nextId)} />
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.xs, padding: SPACE.sm },
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm },
  centred: { textAlign: 'center' },
});
