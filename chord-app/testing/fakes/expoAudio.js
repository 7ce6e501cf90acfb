// expo-audio's players, with their limits and errors. It keeps a log of what reached the speaker.
import { fakeDisk } from './expoFileSystem';

const MAX_LIVE_PLAYERS = 40;
const MIN_AUDIBLE_MS = 1000;
const LOAD_MS = 12;

const later = (action, delayMs) => {
  const timer = setTimeout(action, delayMs);
  timer.unref?.();
  return timer;
};

export const fakeAudio = {
  /** Makes `setAudioModeAsync` reject. */
  refusesMode: false,
  /** Makes `play()` throw, as iOS does when its session cannot be activated. */
  refusesSession: false,
  /** Makes loading end in a status with `error`, as Android reports a failure. */
  failsToDecode: false,
  /** From `play()` on a loaded player to its first sample. */
  startLatencyMs: 20,
  mode: null,
  players: [],
  /** `{ pcm, sampleRate, zeroMs, startMs, endMs, volumes }` for each stretch of playing. */
  runs: [],

  audiblePlayers: () => fakeAudio.players.filter((player) => player.playing && player.volume > 0),

  /** The system pauses whatever plays, as for a call or the background, and marks it to resume. */
  suspend() {
    this.suspended = this.players.filter((player) => player.playing);
    this.suspended.forEach((player) => player.pause());
  },

  /** The system restarts the marked players, even those that the app has paused since. */
  resume() {
    this.suspended.forEach((player) => player.play());
  },

  /** The speaker's output between two readings of `Date.now()`. */
  render(fromMs, toMs, sampleRate) {
    const frameAt = (ms) => Math.round(((ms - fromMs) * sampleRate) / 1000);
    const samples = new Float32Array(frameAt(toMs));
    for (const { pcm, zeroMs, startMs, endMs, volumes } of this.runs) {
      const zero = frameAt(zeroMs);
      volumes.forEach(({ atMs, volume }, index) => {
        const first = frameAt(Math.max(atMs, startMs, fromMs));
        const last = frameAt(Math.min(volumes[index + 1]?.atMs ?? Infinity, endMs, toMs));
        for (let frame = first; frame < last; frame++) {
          samples[frame] += ((pcm[frame - zero] ?? 0) / 32768) * volume;
        }
      });
    }
    return samples;
  },

  reset() {
    [...this.players].forEach((player) => player.release());
    Object.assign(this, { refusesMode: false, refusesSession: false, failsToDecode: false });
    Object.assign(this, { startLatencyMs: 20, mode: null, runs: [] });
  },
};

function readClip(uri) {
  const bytes = fakeDisk.read(uri);
  if (!bytes || bytes.length < 44 || fakeAudio.failsToDecode) return null;
  const header = Buffer.from(bytes.buffer, 0, 44);
  const isWav =
    header.toString('latin1', 8, 16) === 'WAVEfmt ' &&
    header.readUInt32LE(4) === bytes.length - 8 &&
    header.readUInt32LE(40) === bytes.length - 44;
  if (!isWav) return null;
  const pcm = new Int16Array(bytes.buffer, 44);
  const sampleRate = header.readUInt32LE(24);
  return { pcm, sampleRate, lengthMs: (pcm.length / sampleRate) * 1000 };
}

class AudioPlayer {
  listeners = new Set();
  clip = null;
  run = null;
  positionMs = 0;
  level = 1;
  wantsToPlay = false;

  constructor(updateInterval) {
    this.updateInterval = updateInterval;
  }

  get isLoaded() {
    return this.clip !== null;
  }

  get playing() {
    return this.run !== null;
  }

  get currentTime() {
    if (!this.run) return this.positionMs / 1000;
    const { zeroMs, startMs, endMs } = this.run;
    return (Math.min(Math.max(Date.now(), startMs), endMs) - zeroMs) / 1000;
  }

  get volume() {
    return this.level;
  }

  set volume(volume) {
    this.level = Math.min(Math.max(volume, 0), 1);
    this.run?.volumes.push({ atMs: Date.now(), volume: this.level });
  }

  addListener(event, listener) {
    if (event === 'playbackStatusUpdate') this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  // A player that was playing goes on with the new source.
  replace(source) {
    this.checkAlive();
    if (!source?.uri) throw new Error('The 1st argument cannot be cast to type AudioSource');
    this.halt();
    Object.assign(this, { clip: null, positionMs: 0 });
    clearTimeout(this.loadTimer);
    this.loadTimer = later(() => {
      this.clip = readClip(source.uri);
      this.emit(this.clip ? {} : { error: 'Source error' });
      this.begin();
    }, LOAD_MS);
  }

  play() {
    this.checkAlive();
    if (fakeAudio.refusesSession) throw new Error('Session activation failed');
    this.wantsToPlay = true;
    this.begin();
  }

  pause() {
    this.checkAlive();
    const wasPlaying = this.playing;
    this.wantsToPlay = false;
    this.halt();
    if (wasPlaying) this.emit();
  }

  // Only `release` frees the native player.
  remove() {}

  release() {
    this.halt();
    clearTimeout(this.loadTimer);
    this.listeners.clear();
    fakeAudio.players = fakeAudio.players.filter((player) => player !== this);
  }

  checkAlive() {
    if (!fakeAudio.players.includes(this)) throw new Error('The shared object was released');
  }

  begin() {
    if (!this.wantsToPlay || !this.clip || this.run) return;
    const { pcm, sampleRate, lengthMs } = this.clip;
    const startMs = Date.now() + fakeAudio.startLatencyMs;
    const zeroMs = startMs - this.positionMs;
    const volumes = [{ atMs: -Infinity, volume: this.level }];
    this.run = { pcm, sampleRate, zeroMs, startMs, endMs: zeroMs + lengthMs, volumes };
    if (lengthMs > MIN_AUDIBLE_MS && fakeAudio.players.indexOf(this) < MAX_LIVE_PLAYERS) {
      fakeAudio.runs.push(this.run);
    }
    this.report();
  }

  report() {
    const leftMs = this.run.endMs - Date.now();
    if (leftMs > 0) {
      this.statusTimer = later(() => this.report(), Math.min(this.updateInterval, leftMs + 1));
    } else {
      this.halt();
    }
    this.emit({ didJustFinish: leftMs <= 0 });
  }

  halt() {
    if (!this.run) return;
    clearTimeout(this.statusTimer);
    this.positionMs = this.currentTime * 1000;
    this.run.endMs = Math.min(this.run.endMs, Date.now());
    this.run = null;
  }

  // Statuses cross from the native side, so they arrive after the call that caused them.
  emit(changes) {
    const { playing, isLoaded, currentTime } = this;
    const status = { playing, isLoaded, currentTime, isBuffering: false, didJustFinish: false };
    later(() => {
      this.listeners.forEach((listener) => listener({ ...status, error: null, ...changes }));
    }, 1);
  }
}

export function createAudioPlayer(source = null, { updateInterval = 500 } = {}) {
  const player = new AudioPlayer(updateInterval);
  fakeAudio.players.push(player);
  if (source) player.replace(source);
  return player;
}

export async function setAudioModeAsync(mode) {
  if (fakeAudio.refusesMode) throw new Error('Failed to set the audio session category');
  fakeAudio.mode = mode;
}
