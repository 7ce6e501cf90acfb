// Hears what a page plays, with no hook in the app and no sound card.
export { excerpt, loudnessDb, onsetsSec, soundingNotes } from './hearing.js';

// Runs in the page: whatever is connected to a destination is also sent to a recorder.
function installRecorder() {
  const PROCESSOR = `registerProcessor('recorder', class extends AudioWorkletProcessor {
    process([[channel]]) {
      this.port.postMessage(channel ? channel.slice() : new Float32Array(128));
      return true;
    }
  });`;
  const recording = { blocks: [], sampleRate: 0, isReady: false };
  const taps = new WeakMap();
  const { connect } = AudioNode.prototype;

  async function record(tap) {
    const { context } = tap;
    const url = URL.createObjectURL(new Blob([PROCESSOR], { type: 'text/javascript' }));
    await context.audioWorklet.addModule(url);
    const options = { channelCount: 1, channelCountMode: 'explicit' };
    const recorder = new AudioWorkletNode(context, 'recorder', options);
    recorder.port.onmessage = ({ data }) => recording.blocks.push(data);
    connect.call(tap, recorder);
    connect.call(recorder, context.destination);
    Object.assign(recording, { sampleRate: context.sampleRate, isReady: true });
  }

  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode) {
      if (!taps.has(target)) {
        taps.set(target, this.context.createGain());
        record(taps.get(target));
      }
      connect.call(this, taps.get(target));
    }
    return connect.call(this, target, ...rest);
  };
  window.audioRecording = recording;
}

/** Call before `page.goto`. */
export const recordAudio = (page) => page.addInitScript(installRecorder);

/** Waits until the app has its samples and the recorder listens, then forgets what it has heard. */
export async function clearRecording(page) {
  await page.waitForFunction(() => window.audioRecording.isReady);
  await page.evaluate(() => (window.audioRecording.blocks.length = 0));
}

/** Waits until the recording is this long, so that a busy machine cannot cut a test short. */
export const waitForRecording = (page, seconds) =>
  page.waitForFunction((wanted) => {
    const { blocks, sampleRate } = window.audioRecording;
    return blocks.length * 128 > wanted * sampleRate && sampleRate > 0;
  }, seconds);

/** Everything played since the page loaded or the recording was cleared. */
export async function readRecording(page) {
  const { dataUrl, sampleRate } = await page.evaluate(async () => {
    const { blocks, sampleRate } = window.audioRecording;
    const reader = new FileReader();
    reader.readAsDataURL(new Blob(blocks));
    await new Promise((resolve) => (reader.onload = resolve));
    return { dataUrl: reader.result, sampleRate };
  });
  const bytes = new Uint8Array(Buffer.from(dataUrl.split(',')[1] ?? '', 'base64'));
  return { samples: new Float32Array(bytes.buffer), sampleRate };
}
