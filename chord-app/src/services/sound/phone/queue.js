import { createAudioPlaylist } from 'expo-audio';

import { fadeOut } from './fade';
import { discard } from './files';

const POLL_MS = 100;
// How long the playlist may stand still: once it has been paused, and while it is meant to play.
const PAUSED_MS = 400;
const STUCK_MS = 3000;

/**
 * One expo-audio playlist, which joins its files without a gap, and the song's clock read from it.
 * Each song has its own, because on Android one that has met an error never plays again.
 */
export function openQueue({ clock, guard, onSound, onFailure }, onInterrupt) {
  const playlist = createAudioPlaylist();
  // `{ file, startSec, endSec }` by place in the playlist. Played ones must stay in it: on iOS,
  // removing one starts the sounding file again.
  const parts = [];
  let playedCount = 0;
  // The song's time at one moment of the wall clock. Until the playlist sounds, it stands still.
  let anchor = { sec: 0, atMs: null };
  let moved = null;
  let cancelPoll;

  const endSec = () => parts.at(-1)?.endSec ?? 0;
  const heardSec = () =>
    Math.min(
      anchor.sec + (anchor.atMs === null ? 0 : (clock.nowMs() - anchor.atMs) / 1000),
      endSec()
    );

  // Neither platform says that the system has paused it, nor iOS that a file has failed.
  function poll() {
    cancelPoll = clock.after(POLL_MS, poll);
    const { currentIndex, currentTime, playing } = playlist.currentStatus;
    const atMs = clock.nowMs();
    while (playedCount < currentIndex) discard(parts[playedCount++].file);
    const place = `${currentIndex} ${currentTime}`;
    if (place !== moved.place) {
      moved = { place, atMs };
      if (!(playing && currentTime > 0)) return;
      const part = parts[currentIndex];
      anchor = { sec: Math.min(part.startSec + currentTime, part.endSec), atMs };
      onSound();
    } else if (anchor.atMs !== null && !playing) {
      if (atMs - moved.atMs >= PAUSED_MS) onInterrupt();
    } else if (atMs - moved.atMs >= STUCK_MS) {
      onFailure(new Error('The playlist is stuck'));
    }
  }

  function start(sec) {
    anchor = { sec, atMs: null };
    moved = { atMs: clock.nowMs() };
    cancelPoll ??= clock.after(POLL_MS, poll);
    playlist.play();
  }

  const listener = playlist.addListener(
    'playlistStatusUpdate',
    guard(({ error }) => error && onFailure(new Error(error.message)))
  );

  return {
    heardSec,

    add(part) {
      const hasRunOut = heardSec() >= endSec();
      parts.push(part);
      playlist.add({ uri: part.file.uri });
      if (hasRunOut) start(part.startSec);
    },

    removeLast() {
      playlist.remove(parts.length - 1);
      discard(parts.pop().file);
    },

    close() {
      cancelPoll?.();
      listener.remove();
      fadeOut(playlist, 1, clock, () => {
        playlist.pause();
        playlist.destroy();
        playlist.release();
        parts.slice(playedCount).forEach(({ file }) => discard(file));
      });
    },
  };
}
