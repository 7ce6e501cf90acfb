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
    // A tap may finish this mix between two slices, and the system may empty the cache at any time.
    while (!files.get(name)?.exists) {
      const slices = begun?.name === name ? begun.slices : make(notes);
      // Forgotten first, in case the slice throws.
      begun = null;
      const { done, value } = slices.next();
      if (done) return keep(name, value);
      begun = { name, slices };
      yield;
    }
    return keep(name, files.get(name));
  }

  return {
    prepare,
    has: (notes) => files.has(notes.join()),
    fileOf: (notes) => finish(prepare(notes)),
  };
}
