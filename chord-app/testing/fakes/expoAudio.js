// expo-audio's players and playlists, with the limits and errors of the platform under test.
import { Playable } from './audio/Playable';
import { fakeAudio, IS_IOS } from './audio/speaker';

export { fakeAudio };

// ExoPlayer has by then begun to feed the next file to the speaker's buffer.
const ANDROID_READ_AHEAD_MS = 250;

function uriOf(source) {
  if (!source?.uri) throw new Error('The 1st argument cannot be cast to type AudioSource');
  return source.uri;
}

class AudioPlayer extends Playable {
  failure = () => ({ error: 'Source error' });

  replace(source) {
    this.checkAlive();
    this.uris = [uriOf(source)];
    this.load(0);
  }

  // Only `release` frees the native player.
  remove() {}
}

class AudioPlaylist extends Playable {
  // iOS reports no error for a playlist.
  failure = () => (IS_IOS ? {} : { error: { message: 'Source error', code: 2005 } });

  // An AVQueuePlayer that has run out has no item, and so no time.
  get currentTime() {
    return IS_IOS && this.hasEnded ? 0 : super.currentTime;
  }

  add(source) {
    this.checkAlive();
    this.uris.push(uriOf(source));
    if (this.uris.length === 1 || this.hasEnded) this.load(this.uris.length - 1);
  }

  remove(index) {
    this.checkAlive();
    if (!(index in this.uris)) return;
    const isReadAhead =
      index === this.index + 1 && this.run?.endMs - Date.now() < ANDROID_READ_AHEAD_MS;
    this.uris.splice(index, 1);
    if (index < this.index) {
      // iOS builds its queue anew, so the current file starts again.
      if (IS_IOS) this.load(this.index - 1);
      else this.index--;
    } else if (index === this.index) {
      this.load(Math.min(index, this.uris.length - 1));
    } else if (isReadAhead && !IS_IOS) {
      this.halt();
      this.begin();
    }
  }

  // Only `release` frees the native player.
  destroy() {}
}

export function createAudioPlayer(source = null, { updateInterval = 500 } = {}) {
  const player = new AudioPlayer('playbackStatusUpdate', updateInterval);
  if (source) player.replace(source);
  return player;
}

export function createAudioPlaylist({ sources = [], updateInterval = 500 } = {}) {
  const playlist = new AudioPlaylist('playlistStatusUpdate', updateInterval);
  sources.forEach((source) => playlist.add(source));
  return playlist;
}

export async function setAudioModeAsync(mode) {
  if (fakeAudio.refusesMode) throw new Error('Failed to set the audio session category');
  fakeAudio.mode = mode;
}
