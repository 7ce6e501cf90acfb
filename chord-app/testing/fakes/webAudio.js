// As much of Web Audio as the app uses, on the clock of Date.now(), rendered on request.
import { fakeAssets } from './expoAsset';

class Param {
  value = 1;
  changes = [];

  setValueAtTime(value, atSec) {
    this.changes.push({ atSec, valueAt: () => value });
  }

  linearRampToValueAtTime(value, endSec) {
    const { atSec } = this.changes.at(-1);
    const from = this.valueAt(atSec);
    const share = (sec) => Math.min(1, (sec - atSec) / (endSec - atSec));
    this.changes.push({ atSec, valueAt: (sec) => from + (value - from) * share(sec) });
  }

  // Chromium runs this curve only while sound passes, so in silence it waits for the next sound.
  setTargetAtTime(value, calledSec, constantSec) {
    const from = this.valueAt(calledSec);
    const { sources } = fakeWebAudio.context;
    const firstSoundSec = () => {
      const later = sources.filter((source) => source.endSec > calledSec);
      return Math.max(calledSec, Math.min(...later.map((source) => source.startSec)));
    };
    const valueAt = (sec) =>
      value + (from - value) * Math.exp((firstSoundSec() - sec) / constantSec);
    this.changes.push({ atSec: calledSec, valueAt });
  }

  valueAt(sec) {
    for (let index = this.changes.length - 1; index >= 0; index--) {
      if (this.changes[index].atSec <= sec) return this.changes[index].valueAt(sec);
    }
    return this.value;
  }
}

class GraphNode {
  constructor(context) {
    this.context = context;
  }

  connect(target) {
    this.target = target;
    this.context.connected.add(this);
  }

  disconnect() {
    this.disconnectSec ??= this.context.currentTime;
    this.context.connected.delete(this);
  }
}

class Source extends GraphNode {
  start(whenSec, offsetSec = 0) {
    if (whenSec < 0 || offsetSec < 0) throw new RangeError('The time must not be negative');
    this.startSec = Math.max(whenSec, this.context.currentTime);
    this.zeroSec = this.startSec - offsetSec;
    this.context.sources.push(this);
    this.stop(Infinity);
  }

  stop(whenSec = 0) {
    if (this.startSec === undefined) throw new Error('Cannot call stop without calling start');
    const { currentTime, sampleRate } = this.context;
    const lengthSec = this.buffer.length / sampleRate;
    this.endSec = Math.min(Math.max(whenSec, currentTime), this.zeroSec + lengthSec);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.onended?.(), (this.endSec - currentTime) * 1000 + 2);
  }
}

class AudioContext {
  state = 'suspended';
  destination = {};
  connected = new Set();
  sources = [];

  constructor({ sampleRate }) {
    if (fakeWebAudio.isMissing) throw new Error('NotSupportedError');
    this.sampleRate = sampleRate;
    fakeWebAudio.context = this;
  }

  get currentTime() {
    return this.state === 'running' ? (Date.now() - this.zeroMs) / 1000 : 0;
  }

  async resume() {
    if (fakeWebAudio.refusesResume) throw new Error('InvalidStateError');
    this.zeroMs ??= Date.now();
    this.state = 'running';
  }

  async close() {
    this.state = 'closed';
  }

  createGain() {
    return Object.assign(new GraphNode(this), { gain: new Param() });
  }

  createBufferSource() {
    return new Source(this);
  }

  createBuffer(channelCount, length) {
    if (!(length > 0)) throw new Error('NotSupportedError: the number of frames is too small');
    const samples = new Float32Array(length);
    return { length, getChannelData: () => samples };
  }
}

function addSource(source, samples, fromSec) {
  const { sampleRate } = source.context;
  const chain = [source.target, source.target.target];
  const frameAt = (sec) => Math.round((sec - fromSec) * sampleRate);
  const cutSec = Math.min(...[source, ...chain].map((node) => node.disconnectSec ?? Infinity));
  const last = Math.min(samples.length, frameAt(Math.min(source.endSec, cutSec)));
  const [data, zero] = [source.buffer.getChannelData(0), frameAt(source.zeroSec)];
  for (let frame = Math.max(0, frameAt(source.startSec)); frame < last; frame++) {
    const sec = fromSec + frame / sampleRate;
    const gain = chain[0].gain.valueAt(sec) * chain[1].gain.valueAt(sec);
    samples[frame] += (data[frame - zero] ?? 0) * gain;
  }
}

export const fakeWebAudio = {
  /** Puts a fresh window, AudioContext and fetch in place. */
  install() {
    Object.assign(this, { context: null, isMissing: false, refusesResume: false });
    const events = new EventTarget();
    this.tap = () => events.dispatchEvent(new Event('pointerup'));
    Object.assign(globalThis, {
      AudioContext,
      addEventListener: (type, listener) => events.addEventListener(type, listener),
      removeEventListener: (type, listener) => events.removeEventListener(type, listener),
      fetch: async (uri) =>
        fakeAssets.areMissing
          ? { ok: false, status: 404 }
          : { ok: true, arrayBuffer: async () => fakeAssets.read(uri).buffer },
    });
  },

  /** The speaker's output between two readings of `Date.now()`. */
  render(fromMs, toMs, sampleRate) {
    const samples = new Float32Array(((toMs - fromMs) * sampleRate) / 1000);
    const { sources = [], zeroMs } = this.context ?? {};
    if (zeroMs === undefined) return samples;
    sources.forEach((source) => addSource(source, samples, (fromMs - zeroMs) / 1000));
    return samples;
  },
};
