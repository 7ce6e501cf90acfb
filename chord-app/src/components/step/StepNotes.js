import { setStepNotes } from '../../stores/stepEdits';
import NoteEditor from '../chord/NoteEditor';
import AutoButton from './AutoButton';

/** Edits a step's notes on the keys, which pins it. */
export default function StepNotes({ onClose, ...job }) {
  const { id, step, voiced } = job;
  return (
    <NoteEditor
      compact
      chord={voiced.chord}
      voicing={voiced.voicing}
      hasMelody={step.topNote !== null && !voiced.missedTopNote}
      onChange={(edited) => setStepNotes(id, step.id, edited)}
      onDone={onClose}
    >
      <AutoButton {...job} />
    </NoteEditor>
  );
}
