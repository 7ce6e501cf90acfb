import { finish, mixInSlices } from '../mix/mixer';
import { discard, writeClip } from './files';

// More than any screen has rows. Single keys are all kept, in about 12 MB.
const MAX_CHORDS = 32;

/** The WAV files of keys and chords, each struck and left to ring out. */
export function createClips(instruments) {
  // By their notes, the one used last at the end.
  const files = new Map();
  // The one mix that has been begun and not finished.
  let begun = null;

  function keep(name, file) {
    files.delete(name);
    files.set(name, file);
    const chords = [...files.keys()].filter((each) => each.includes(','));
    for (const old of chords.slice(0, -MAX_CHORDS)) {
      discard(files.get(old));
      files.delete(old);
    }
    return file;
  }

  function* make(notes) {
    const { pcm } = yield* mixInSlices(instruments.piano(notes.map((note) => ({ note }))));
    yield;
    return writeClip([{ pcm, startFrame: 0 }], pcm.length);
  }

  /** Gives the file of some notes, yielding between slices of the work. It can be left at any. */
  function* prepare(notes) {
    const name = notes.join();
    // The system may empty the cache at any time.
    if (files.get(name)?.exists) return keep(name, files.get(name));
    const slices = begun?.name === name ? begun.slices : make(notes);
    for (;;) {
      begun = null;
      const { done, value } = slices.next();
      if (done) return keep(name, value);
      begun = { name, slices };
      yield;
    }
  }

  return {
    prepare,
    has: (notes) => files.has(notes.join()),
    fileOf: (notes) => finish(prepare(notes)),
  };
}
