import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exploreVoicings, MELODY_RANGE } from '../../engine';
import { useSettingsStore } from '../../stores/settingsStore';
import { nameWithOctave, spelledNotes } from '../../utils/voicingText';
import ChipGroup from '../ChipGroup';
import ErrorText from '../ErrorText';

const AUTO = 'auto';
const TOP_NOTES = Array.from(
  { length: MELODY_RANGE.max - MELODY_RANGE.min + 1 },
  (_, index) => MELODY_RANGE.min + index
);

/** Pins a step's voicing or its top note, or leaves either to voice-leading. */
export default function VoicingChooser({ step, voiced, locked, onPin, onUnpin, onTopNote }) {
  const { t } = useTranslation();
  const reach = useSettingsStore((settings) => settings.reach);
  const { chord, topNote } = step;
  const { family, pinned, voicing, missedTopNote } = voiced;
  const bass = voicing.bass !== null;
  const listed = useMemo(
    () => exploreVoicings(chord, { family, reach, bass }),
    [chord, family, reach, bass]
  );

  // What sounded when the list was made comes first, so that one tap pins it. It stays there, so
  // that the chips do not move while they are tried. A free user is shown no other.
  const [first, setFirst] = useState(voiced);
  const isListed = (id) => [first, ...listed].some((row) => row.voicing.id === id);
  const isOldChord = JSON.stringify(first.chord) !== JSON.stringify(voiced.chord);
  const hasMoved = pinned ? !isListed(voicing.id) : first.voicing.id !== voicing.id;
  if (isOldChord || hasMoved) setFirst(voiced);
  const rows = [first, ...listed.filter((row) => !locked && row.voicing.id !== first.voicing.id)];
  const topChoices =
    topNote === null || TOP_NOTES.includes(topNote) ? TOP_NOTES : [topNote, ...TOP_NOTES];
  const auto = { value: AUTO, label: t('step.auto'), locked };
  return (
    <>
      <ChipGroup
        label={t('step.pinVoicing')}
        scroll
        music
        options={[
          auto,
          ...rows.map((row) => ({
            value: row.voicing.id,
            label: spelledNotes(row.chord, row.voicing.notes, { octaves: true }),
            locked,
          })),
        ]}
        selected={pinned ? voicing.id : AUTO}
        onSelect={(id) =>
          id === AUTO ? onUnpin() : onPin({ ...rows.find((row) => row.voicing.id === id), family })
        }
      />
      <ChipGroup
        label={t('step.topNote')}
        scroll
        music
        options={[
          auto,
          ...topChoices.map((value) => ({ value, label: nameWithOctave(chord, value), locked })),
        ]}
        selected={topNote ?? AUTO}
        onSelect={(note) => onTopNote(note === AUTO ? null : note)}
      />
      <ErrorText>
        {missedTopNote && t('step.topMissed', { name: nameWithOctave(chord, topNote) })}
      </ErrorText>
    </>
  );
}
