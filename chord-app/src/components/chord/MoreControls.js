import { useTranslation } from 'react-i18next';

import { bassOf, shortName, withSigns } from '../../engine';
import { useLocks } from '../../stores/gate';
import ChipGroup from '../ChipGroup';
import Disclosure from '../Disclosure';
import { MORE_ALTERATIONS, MORE_QUALITIES, PITCH_CLASSES, qualityOptions } from './chordOptions';
import ToneChips from './ToneChips';

/** The rarer qualities and alterations, and any note in the bass. */
export default function MoreControls({ chord, onChange }) {
  const { t } = useTranslation();
  const inUse = [chord.quality, ...chord.alterations]
    .filter((choice) => [...MORE_QUALITIES, ...MORE_ALTERATIONS].includes(choice))
    .map(withSigns);
  const slash = 'bass' in chord ? [`/${shortName(chord, chord.bass)}`] : [];
  return (
    <Disclosure label={t('chord.more')} summary={[...inUse, ...slash].join('  ')}>
      <RareChips chord={chord} onChange={onChange} />
    </Disclosure>
  );
}

function RareChips({ chord, onChange }) {
  const { t } = useTranslation();
  const locked = useLocks();
  const { extensions, alterations } = chord;
  // Choosing the root is the way back to no slash, which is free.
  const bassChange = (pitch) => (pitch === chord.root ? { inversion: 0 } : { bass: pitch });
  return (
    <>
      <ChipGroup
        label={t('chord.moreQualities')}
        music
        columns={4}
        options={qualityOptions(MORE_QUALITIES, locked)}
        selected={chord.quality}
        onSelect={(quality) => onChange({ quality })}
      />
      <ToneChips
        field="alterations"
        tones={MORE_ALTERATIONS}
        extensions={extensions}
        alterations={alterations}
        onChange={onChange}
      />
      <ChipGroup
        label={t('chord.bass')}
        music
        columns={6}
        options={PITCH_CLASSES.map((value) => ({
          value,
          label: shortName(chord, value),
          locked: locked('bass', bassChange(value).bass ?? null),
        }))}
        selected={bassOf(chord)}
        onSelect={(pitch) => onChange(bassChange(pitch))}
      />
    </>
  );
}
