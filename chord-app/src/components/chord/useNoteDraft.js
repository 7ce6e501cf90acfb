import { useLayoutEffect, useRef, useState } from 'react';

import { chordForNotes, chordSymbol } from '../../engine';
import { playChord } from '../../stores/playbackStore';
import { showToast } from '../../stores/toastStore';

const MOST_NOTES = 10;

const keyOf = (chord, notes) => `${chordSymbol(chord)} ${notes}`;
const without = (notes, note) => notes.filter((each) => each !== note);
const withNote = (notes, note) => [...without(notes, note), note].sort((a, b) => a - b);

/**
 * The `notes` on the keys while they are edited, their `chord` and other `names`, and the `marked`
 * one. Notes that have a name go to `onChange`; fewer stay here, with a null `chord`.
 */
export function useNoteDraft({ chord, voicing, hasMelody, onChange }) {
  const rules = { hasBass: voicing.bass !== null, hasMelody };
  const given = keyOf(chord, voicing.notes);
  const fresh = ({ notes }) => ({
    ...chordForNotes(notes, { chord, before: notes, ...rules }),
    notes,
    marked: null,
    saved: given,
  });
  const [draft, setDraft] = useState(() => fresh(voicing));
  const [seen, setSeen] = useState(given);
  if (seen !== given) {
    setSeen(given);
    // Something else has changed them, such as Undo.
    if (draft.saved !== given) setDraft(fresh(voicing));
  }

  // Several fingers can lift between two renders.
  const latest = useRef(draft);
  useLayoutEffect(() => {
    latest.current = draft;
  }, [draft]);

  function update(changes) {
    latest.current = { ...latest.current, ...changes };
    setDraft(latest.current);
  }

  function save(changes) {
    const { chord: named, notes } = { ...latest.current, ...changes };
    if (!named) update(changes);
    else if (onChange({ chord: named, notes })) update({ ...changes, saved: keyOf(named, notes) });
  }

  function setNotes(notes, marked = null) {
    if (notes.length > MOST_NOTES) {
      return showToast('notes.tooMany', { values: { max: MOST_NOTES } });
    }
    const last = latest.current;
    const from = last.chord ? { chord: last.chord, before: last.notes } : { chord };
    save({ ...chordForNotes(notes, { ...from, ...rules }), notes, marked });
    if (notes.length > 0) playChord(notes);
  }

  return {
    ...draft,
    toggle(note) {
      const { notes, marked } = latest.current;
      if (notes.includes(note)) setNotes(without(notes, note), marked === note ? null : marked);
      else setNotes(withNote(notes, note), note);
    },
    moveTo(note) {
      const { notes, marked } = latest.current;
      setNotes(withNote(without(notes, marked), note), note);
    },
    mark: (marked) => update({ marked }),
    rename: (name) => save({ chord: name }),
    clear: () => setNotes([]),
  };
}
