// What expo-audio's player and playlist share: a queue of files that play without a gap.
import { fakeDisk } from '../expoFileSystem';
import { fakeAudio, IS_IOS } from './speaker';

const MAX_LIVE_PLAYERS = 40;
const MIN_AUDIBLE_MS = 1000;
const LOAD_MS = 12;

function later(action, delayMs) {
  const timer = setTimeout(action, delayMs);
  timer.unref?.();
  return timer;
}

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

export class Playable {
  listeners = new Set();
  uris = [];
  index = 0;
  clip = null;
  run = null;
  positionMs = 0;
  level = 1;
  wantsToPlay = false;
  hasEnded = false;

  constructor(statusEvent, updateInterval) {
    Object.assign(this, { statusEvent, updateInterval });
    fakeAudio.players.push(this);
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

  get currentStatus() {
    this.checkAlive();
    const { playing, isLoaded, currentTime, index: currentIndex } = this;
    return { playing, isLoaded, currentTime, currentIndex, didJustFinish: false };
  }

  get volume() {
    return this.level;
  }

  set volume(volume) {
    this.checkAlive();
    this.level = Math.min(Math.max(volume, 0), 1);
    this.run?.volumes.push({ atMs: Date.now(), volume: this.level });
  }

  addListener(event, listener) {
    if (event === this.statusEvent) this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    this.checkAlive();
    if (fakeAudio.refusesSession) throw new Error('Session activation failed');
    if (fakeAudio.mode?.interruptionMode !== 'mixWithOthers') fakeAudio.isOtherAppPlaying = false;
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

  release() {
    this.halt();
    clearTimeout(this.loadTimer);
    this.listeners.clear();
    fakeAudio.players = fakeAudio.players.filter((player) => player !== this);
  }

  checkAlive() {
    if (!fakeAudio.players.includes(this)) throw new Error('The shared object was released');
  }

  /** Opens a file of the queue from its start. One that was playing goes on, after the wait. */
  load(index) {
    this.halt();
    Object.assign(this, { index, clip: null, positionMs: 0, hasEnded: false });
    clearTimeout(this.loadTimer);
    this.loadTimer = later(() => this.open(), LOAD_MS);
  }

  open(startMs) {
    this.clip = readClip(this.uris[this.index]);
    this.emit(this.clip ? {} : this.failure());
    this.begin(startMs);
  }

  begin(gaplessMs) {
    if (!this.wantsToPlay || !this.clip || this.run || this.hasEnded) return;
    const { pcm, sampleRate, lengthMs } = this.clip;
    const startMs = gaplessMs ?? Date.now() + fakeAudio.nextStartMs();
    const zeroMs = startMs - this.positionMs;
    const volumes = [{ atMs: -Infinity, volume: this.level }];
    this.run = { pcm, sampleRate, zeroMs, startMs, endMs: zeroMs + lengthMs, volumes };
    if (lengthMs >= MIN_AUDIBLE_MS && fakeAudio.players.indexOf(this) < MAX_LIVE_PLAYERS) {
      fakeAudio.runs.push(this.run);
    }
    this.report();
  }

  report() {
    const { endMs } = this.run;
    const leftMs = Math.ceil(endMs - Date.now());
    if (leftMs > 0) {
      this.statusTimer = later(() => this.report(), Math.min(this.updateInterval, leftMs));
      return this.emit();
    }
    this.halt();
    if (this.index < this.uris.length - 1) {
      Object.assign(this, { index: this.index + 1, positionMs: 0 });
      return this.open(endMs);
    }
    // ExoPlayer keeps its wish to play, and starts whatever it is given next.
    Object.assign(this, { hasEnded: true, wantsToPlay: !IS_IOS });
    this.emit({ didJustFinish: true });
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
    const status = { ...this.currentStatus, ...changes };
    later(() => this.listeners.forEach((listener) => listener(status)), 1);
  }
}
