import { createAudioPlayer } from 'expo-audio';

import { fadeOut } from './fade';

const STATUS_INTERVAL_MS = 250;

/** One expo-audio player. It is `idle`, `ringing` or `fading`, and calls `onIdle` as a sound ends. */
export function createDeck({ clock, guard, onSound, onFailure }, onIdle) {
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  let volume = 1;
  let cancelFade;

  // Also needed after a clip has run out, or Android would start the next as soon as it is loaded.
  function rest() {
    cancelFade?.();
    deck.state = 'idle';
    player.volume = 0;
    player.pause();
  }

  function end() {
    rest();
    onIdle();
  }

  function takeStatus({ error, playing, currentTime, didJustFinish }) {
    if (error) {
      deck.cued = null;
      onFailure(new Error(error));
    } else if (deck.state === 'idle') {
      // After a call or the background the system restarts players, even those paused meanwhile.
      if (playing) player.pause();
    } else if (didJustFinish) {
      end();
    } else if (playing && currentTime > 0) {
      onSound();
    }
  }

  const deck = {
    state: 'idle',
    /** The file that is loaded and not yet played. */
    cued: null,

    cue(file) {
      rest();
      player.replace({ uri: file.uri });
      deck.cued = file;
    },

    play(level) {
      Object.assign(deck, { state: 'ringing', cued: null });
      deck.setVolume(level);
      player.play();
    },

    setVolume(level) {
      volume = level;
      player.volume = level;
    },

    fadeOut() {
      deck.state = 'fading';
      cancelFade = fadeOut(player, volume, clock, end);
    },
  };

  player.addListener('playbackStatusUpdate', guard(takeStatus));
  return deck;
}
