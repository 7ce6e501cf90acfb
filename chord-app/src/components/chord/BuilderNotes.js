import { setNotes } from '../../stores/chordStore';
import { useOverlay } from '../useOverlay';
import NoteEditor from './NoteEditor';

/** The Builder while the notes of its `current` chord are edited. Back ends that. */
export default function BuilderNotes({ current: { chord, voicing }, onDone }) {
  useOverlay(onDone);
  return <NoteEditor chord={chord} voicing={voicing} onChange={setNotes} onDone={onDone} />;
}
