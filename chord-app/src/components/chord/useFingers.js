import { useRef, useState } from 'react';

import FeedbackService from '../../services/FeedbackService';
import { dampKey, playKey } from '../../stores/playbackStore';
import { noteAt } from '../../utils/keyLayout';

export function strikeKey(note) {
  playKey(note);
  FeedbackService.tap();
}

/**
 * Follows the fingers on the keys. A key sounds as its finger lands, and `onKey(note)` is called if
 * the finger lifts from that same key. A cancelled finger was scrolling, so its note is damped.
 */
export function useFingers({ keyWidth, keyHeight }, onKey) {
  const notesByFinger = useRef(new Map());
  const [held, setHeld] = useState([]);
  const under = (point) => point && noteAt(point.x / keyWidth, point.y / keyHeight);
  const showHeld = () => setHeld([...new Set(notesByFinger.current.values())]);

  function forget(id) {
    const note = notesByFinger.current.get(id);
    if (notesByFinger.current.delete(id)) showHeld();
    return note;
  }

  function cancel(id) {
    const note = forget(id);
    if (note) dampKey(note);
  }

  const fingers = {
    areAllUp: () => notesByFinger.current.size === 0,
    land(id, point) {
      const note = under(point);
      if (!note) return;
      strikeKey(note);
      notesByFinger.current.set(id, note);
      showHeld();
    },
    lift(id, point) {
      const note = forget(id);
      if (note && note === under(point)) onKey?.(note);
    },
    cancel,
    cancelAll: () => [...notesByFinger.current.keys()].forEach(cancel),
  };
  return [held, fingers];
}
