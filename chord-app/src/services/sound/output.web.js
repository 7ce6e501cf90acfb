import { createInstruments } from './mix/instruments';
import { mix } from './mix/mixer';
import { SAMPLE_RATE, toFrames } from './mix/wav';
import { loadSamples } from './samples';
import { createChannel, soonestFrame } from './web/channel';
import { openTrack } from './web/track';

// Browsers differ in which of these may unlock sound.
const GESTURES = ['pointerdown', 'pointerup', 'touchend', 'keydown'];
const POLYPHONY = { chord: 1, key: 8 };
const HEAD_FRAMES = toFrames(0.5);
const WARM_UP_CHORD = [55, 60, 62, 64, 67];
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

  const mixHead = (notes) => ({ key: `${notes}`, pcm: mix(voicesOf(notes), 0, HEAD_FRAMES) });
  // This first mix also has the browser compile the mixer's loops.
  let prepared = mixHead(WARM_UP_CHORD);
  const headOf = (notes) => (prepared.key === `${notes}` ? prepared : mixHead(notes));

  // Only the head is mixed before the sound starts. The rest joins it a moment later.
  function strike(kind, notes) {
    const voices = voicesOf(notes);
    const channel = createChannel(faders.piano);
    const startHead = channel.cue(headOf(notes).pcm);
    const startFrame = soonestFrame(context);
    startHead(startFrame);
    const cancelRest = clock.after(0, () =>
      channel.cue(mix(voices, HEAD_FRAMES))(startFrame + HEAD_FRAMES)
    );
    const fadeOut = () => {
      cancelRest();
      channel.fadeOut();
    };
    if (ringing[kind].push({ notes, fadeOut }) > POLYPHONY[kind]) ringing[kind].shift().fadeOut();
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
    prepareChord: (notes) => (prepared = headOf(notes)),
    playChord: (notes) => strike('chord', notes),
    playKey: (note) => strike('key', [note]),
    dampKey: (note) => ringing.key.findLast(({ notes }) => notes[0] === note)?.fadeOut(),
    silence() {
      Object.values(ringing).forEach((fades) =>
        fades.splice(0).forEach(({ fadeOut }) => fadeOut())
      );
    },
    openTrack() {
      wake();
      return openTrack({ context, faders, instruments });
    },
  };
}
