import { createAudioPlayer } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import { encodeWav, toFrames } from '../mix/wav';

const FOLDER = 'sound';
const STATUS_INTERVAL_MS = 100;
// Android can play a clip of under a second in silence.
const MIN_CLIP_FRAMES = toFrames(1.1);
const FADE_STEPS = 4;
const FADE_STEP_MS = 12;

let clipCount = 0;

function discard(entry) {
  if (entry?.exists) entry.delete();
}

/** Deletes the clips that an earlier run of the app left behind. */
export const clearClips = () => discard(new Directory(Paths.cache, FOLDER));

/** One expo-audio player, and the one WAV file that it holds. */
export function createDeck({ clock, guard, onSound, onFailure }) {
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  let file;
  let isWanted = false;
  let volume = 1;
  let cancelFade = null;

  function pause() {
    cancelFade?.();
    cancelFade = null;
    isWanted = false;
    player.volume = 0;
    player.pause();
  }

  function fade(stepsLeft) {
    if (stepsLeft === 0) return pause();
    player.volume = volume * (stepsLeft / FADE_STEPS) ** 2;
    cancelFade = clock.after(FADE_STEP_MS, () => fade(stepsLeft - 1));
  }

  function takeStatus(status) {
    if (status.error) {
      deck.label = null;
      return onFailure(new Error(status.error));
    }
    // After a call or the background the system restarts players, even those paused meanwhile.
    if (status.playing && !isWanted && !cancelFade) player.pause();
    if (status.playing && status.currentTime > 0 && isWanted) onSound();
    deck.onStatus?.(status);
  }

  const deck = {
    player,
    /** Names the clip that is loaded and not yet played. */
    label: null,
    onStatus: null,

    /** Loads `{ pcm, startFrame }` pieces as one clip. A player caches by URI, so none is reused. */
    load(pieces, frameCount, label = null) {
      pause();
      deck.label = null;
      discard(file);
      file = new File(Paths.cache, FOLDER, `${++clipCount}.wav`);
      // The system may have emptied the cache, folder and all.
      file.create({ intermediates: true });
      file.write(encodeWav(pieces, Math.max(frameCount, MIN_CLIP_FRAMES)));
      player.replace({ uri: file.uri });
      deck.label = label;
    },

    play() {
      deck.label = null;
      isWanted = true;
      player.volume = volume;
      player.play();
    },

    setVolume(level) {
      volume = level;
      if (isWanted) player.volume = level;
    },

    pause,

    /** Stops without the click that pausing in mid-wave makes. */
    fadeOut() {
      if (!isWanted) return;
      isWanted = false;
      fade(FADE_STEPS - 1);
    },
  };

  player.addListener('playbackStatusUpdate', guard(takeStatus));
  return deck;
}
