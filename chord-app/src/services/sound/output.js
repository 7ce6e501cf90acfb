import { setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';

import { createInstruments } from './mix/instruments';
import { mix } from './mix/mixer';
import { clearClips, createDeck } from './phone/deck';
import { createMixCache } from './phone/mixCache';
import { createRotation } from './phone/rotation';
import { openTrack } from './phone/track';
import { loadSamples } from './samples';

// Android goes silent once too many players exist, so this fixed set lives as long as the app.
const DECK_COUNTS = { song: 2, chord: 2, key: 4 };

const readAsset = async (asset) => new File((await asset.downloadAsync()).localUri).bytes();

/** Sound on phones: expo-audio cannot schedule, so it is given ready-mixed WAV files. */
export async function openOutput(host) {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  const instruments = createInstruments(await loadSamples(readAsset));
  clearClips();

  let volumes;
  const cached = createMixCache();
  const mixNotes = (notes) =>
    cached(notes.join(), () => mix(instruments.piano(notes.map((note) => ({ note })))));
  const mixPassage = ({ notes, clicks, soundKey }) =>
    cached(`${volumes.piano} ${volumes.metronome} ${soundKey}`, () =>
      mix([
        ...instruments.piano(notes, volumes.piano),
        ...instruments.metronome(clicks, volumes.metronome),
      ])
    );

  const decksFor = (use) => Array.from({ length: DECK_COUNTS[use] }, () => createDeck(host));
  const songDecks = decksFor('song');
  const chords = createRotation(decksFor('chord'), mixNotes);
  const keys = createRotation(decksFor('key'), mixNotes);

  return {
    setVolumes(levels) {
      volumes = levels;
      [chords, keys].forEach((rotation) => rotation.setVolume(levels.piano));
    },
    prepareChord: chords.prepare,
    playChord: chords.play,
    playKey: (note) => keys.play([note]),
    dampKey: keys.silence,
    silence: () => [chords, keys].forEach((rotation) => rotation.silence()),
    openTrack: ({ onInterrupt }) =>
      openTrack({ decks: songDecks, mixPassage, clock: host.clock, onInterrupt }),
  };
}
