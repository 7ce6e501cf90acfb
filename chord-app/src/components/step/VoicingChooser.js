import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { chordSymbol, familiesFor } from '../../engine';
import { passGate } from '../../stores/gate';
import { pinStep } from '../../stores/stepEdits';
import { rowsFor } from '../../stores/stepVoicing';
import { rangeOf } from '../../utils/keyLayout';
import { useStableCallback } from '../../utils/useStableCallback';
import FamilyStrip from '../explorer/FamilyStrip';
import VoicingList from '../explorer/VoicingList';
import ReadOnlyBanner from '../progressions/ReadOnlyBanner';
import AutoButton from './AutoButton';
import { heard } from './heard';
import { useLeadingOptions } from './useLeadingOptions';

const nameOf = ({ chord, voicing }) => `${chordSymbol(chord)} ${voicing.id}`;
// All that the rows depend on. A pin changes none of it, so they hold still while they are tried.
const askOf = ({ chord, topNote }) => JSON.stringify([{ ...chord, octaveShift: 0 }, topNote]);

function headedBy(voiced, rows) {
  const head = rows.find((row) => nameOf(row) === nameOf(voiced)) ?? voiced;
  return [head, ...rows.filter((row) => row !== head)];
}

/**
 * The Explorer's rows for a step, in any family. A tap pins a row and sounds it. What sounded when
 * the list was made comes first, and a free user is shown no other.
 */
export default function VoicingChooser(job) {
  const { id, step, voiced, locked } = job;
  const options = useLeadingOptions(id);
  const [first, setFirst] = useState({ step, voiced });
  const [family, setFamily] = useState(voiced.family);
  const rows = useMemo(() => {
    const listed = locked ? [] : rowsFor(first.step, family, options);
    const all = family === first.voiced.family ? headedBy(first.voiced, listed) : listed;
    // Between two neighbours a voicing's octave matters, so every row names it.
    return all.map((row) => ({ ...row, sharesNames: true }));
  }, [first, family, options, locked]);
  const inUse = rows.find((row) => nameOf(row) === nameOf(voiced));

  // Auto or Undo may bring notes that are not listed.
  const [seen, setSeen] = useState(voiced);
  if (seen !== voiced) {
    setSeen(voiced);
    if (!inUse || askOf(step) !== askOf(first.step)) {
      setFirst({ step, voiced });
      setFamily(voiced.family);
    }
  }

  const suiting = familiesFor(step.chord, { colour: options.colour });
  const pin = useStableCallback((row) => heard(pinStep, id, step.id, row));
  return (
    <>
      <View style={styles.choices}>
        <AutoButton {...job} />
        <FamilyStrip
          families={[...new Set([first.voiced.family, ...suiting])]}
          selected={family}
          onSelect={(chosen) => passGate('editProgressions') && setFamily(chosen)}
          style={styles.families}
        />
      </View>
      {locked && <ReadOnlyBanner />}
      <VoicingList
        rows={rows}
        shown={inUse}
        inUse={inUse}
        range={rangeOf(rows.map((row) => row.voicing))}
        onShow={pin}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  families: { flex: 1 },
});
