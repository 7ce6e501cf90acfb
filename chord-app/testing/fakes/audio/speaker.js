// What tests see and set of a phone's sound, and the log of what reached its speaker.
export const IS_IOS = process.env.EXPO_OS === 'ios';

const defaults = () => ({
  /** Makes `setAudioModeAsync` reject. */
  refusesMode: false,
  /** Makes `play()` throw, as iOS does when its session cannot be activated. */
  refusesSession: false,
  /** Makes every file fail to load. */
  failsToDecode: false,
  /** From `play()` on a loaded player to its first sample: cold, and then these in turn. */
  coldStartMs: 150,
  warmStartsMs: [40, 71, 47, 62],
  startCount: 0,
  /** A backing track, which only the mode `mixWithOthers` leaves playing. */
  isOtherAppPlaying: true,
  mode: null,
  /** `{ pcm, sampleRate, zeroMs, startMs, endMs, volumes }` for each stretch of playing. */
  runs: [],
});

export const fakeAudio = {
  ...defaults(),
  /** Players and playlists that have not been released. */
  players: [],

  audiblePlayers: () => fakeAudio.players.filter((player) => player.playing && player.volume > 0),

  nextStartMs() {
    const turn = this.startCount++;
    return turn === 0 ? this.coldStartMs : this.warmStartsMs[(turn - 1) % this.warmStartsMs.length];
  },

  /** The system pauses whatever plays, as for the background, and marks it to resume. */
  suspend() {
    this.suspended = this.players.filter((player) => player.playing);
    this.suspended.forEach((player) => player.pause());
  },

  /** The system restarts the marked players, even those that the app has paused since. */
  resume() {
    this.suspended
      .filter((player) => this.players.includes(player))
      .forEach((player) => player.play());
  },

  /** Whatever plays stands still for a while and says that it plays, as while Bluetooth wakes. */
  stall(ms) {
    for (const player of this.audiblePlayers()) {
      player.halt();
      player.begin(Date.now() + ms);
    }
  },

  /** Only iOS pauses. Android's players are not built to handle it, and go on in the speaker. */
  unplugHeadphones() {
    if (IS_IOS) this.suspend();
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
    Object.assign(this, defaults());
  },
};
