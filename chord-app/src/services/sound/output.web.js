import { createInstruments } from './mix/instruments';
import { mix, soundingFrames } from './mix/mixer';
import { SAMPLE_RATE, toFrames } from './mix/wav';
import { loadSamples } from './samples';
import { createChannel } from './web/channel';
import { openTrack } from './web/track';

// Browsers differ in which of these may unlock sound.
const GESTURES = ['pointerdown', 'pointerup', 'touchend', 'keydown'];
const POLYPHONY = { chord: 1, key: 8 };
const HEAD_FRAMES = toFrames(0.5);
const VOLUME_GLIDE_SEC = 0.01;

async function readAsset({ uri }) {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`${uri} answered ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

// The context comes first, so that a tap made while the samples load can already unlock it.
async function openContext(onFailure) {
  // At any other rate each buffer is resampled on its own, and the joins between them click.
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const unlock = () => context.state !== 'running' && context.resume().catch(onFailure);
  GESTURES.forEach((gesture) => window.addEventListener(gesture, unlock, true));
  try {
    return { context, samples: await loadSamples(readAsset) };
  } catch (error) {
    GESTURES.forEach((gesture) => window.removeEventListener(gesture, unlock, true));
    await context.close();
    throw error;
  }
}

/** Sound on the web: mixes are scheduled on the Web Audio clock, to the frame. */
export async function openOutput({ clock, onSound, onFailure }) {
  const { context, samples } = await openContext(onFailure);
  const instruments = createInstruments(samples);
  const wake = () => context.resume().then(onSound, onFailure);

  const faders = { piano: context.createGain(), metronome: context.createGain() };
  Object.values(faders).forEach((fader) => fader.connect(context.destination));
  let hasVolumes = false;
  const ringing = { chord: [], key: [] };
  const voicesOf = (notes) => instruments.piano(notes.map((note) => ({ note })));

  // Only the head is mixed before the sound starts. The rest joins it a moment later.
  function strike(kind, notes) {
    const voices = voicesOf(notes);
    const head = mix(voices, 0, HEAD_FRAMES);
    const channel = createChannel(faders.piano);
    const startFrame = channel.playSoon(head);
    const cancelRest = clock.after(0, () =>
      channel.playAt(mix(voices, HEAD_FRAMES, soundingFrames(voices)), startFrame + HEAD_FRAMES)
    );
    const fadeOut = () => {
      cancelRest();
      channel.fadeOut();
    };
    if (ringing[kind].push(fadeOut) > POLYPHONY[kind]) ringing[kind].shift()();
    wake();
  }

  return {
    setVolumes(volumes) {
      for (const [name, { gain }] of Object.entries(faders)) {
        if (hasVolumes) gain.setTargetAtTime(volumes[name], context.currentTime, VOLUME_GLIDE_SEC);
        else gain.value = volumes[name];
      }
      hasVolumes = true;
    },
    // Pitching the notes is the costly part, and the piano keeps them.
    prepareChord: (notes) => voicesOf(notes).forEach(({ tone }) => tone.read(HEAD_FRAMES)),
    playChord: (notes) => strike('chord', notes),
    playKey: (note) => strike('key', [note]),
    silence() {
      Object.values(ringing).forEach((fades) => fades.splice(0).forEach((fadeOut) => fadeOut()));
    },
    openTrack() {
      wake();
      return openTrack({ context, faders, instruments });
    },
  };
}
