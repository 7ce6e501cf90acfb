import { setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';

import { createInstruments, ceilingFor } from './mix/instruments';
import { mix } from './mix/mixer';
import { clearClips } from './phone/files';
import { createMixCache } from './phone/mixCache';
import { openQueue } from './phone/queue';
import { createTaps } from './phone/taps';
import { openTrack } from './phone/track';
import { loadSamples } from './samples';

const readAsset = async (asset) => new File((await asset.downloadAsync()).localUri).bytes();

/** Sound on phones: expo-audio cannot schedule, so it is given ready-mixed WAV files. */
export async function openOutput(host) {
  // People play along with other apps.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const instruments = createInstruments(await loadSamples(readAsset));
  clearClips();

  let volumes;
  const cached = createMixCache();
  const mixPassage = ({ notes, clicks, soundKey }) =>
    cached(`${volumes.piano} ${volumes.metronome} ${soundKey}`, () => {
      const voices = [
        ...instruments.piano(notes, volumes.piano),
        ...instruments.metronome(clicks, volumes.metronome),
      ];
      const ceiling = ceilingFor(volumes.piano, clicks.length > 0 ? volumes.metronome : 0);
      return mix(voices, { ceiling });
    });
  const { setVolume, ...taps } = createTaps(host, instruments);

  return {
    ...taps,
    setVolumes(levels) {
      volumes = levels;
      setVolume(levels.piano);
    },
    openTrack: ({ onInterrupt }) => openTrack(openQueue(host, onInterrupt), mixPassage),
  };
}
