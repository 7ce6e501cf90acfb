import { createInstruments, POLYPHONY } from './mix/instruments';
import { finish, mix, mixInSlices } from './mix/mixer';
import { SAMPLE_RATE, toFrames } from './mix/wav';
import { loadSamples } from './samples';
import { createChannel, glide, soonestFrame } from './web/channel';
import { openTrack } from './web/track';

// Browsers differ in which of these may unlock sound.
const GESTURES = ['pointerdown', 'pointerup', 'touchend', 'keydown'];
const HEAD_FRAMES = toFrames(0.5);
const WARM_UP_CHORD = [55, 60, 62, 64, 67];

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
  let volumes = null;
  const ringing = { chord: [], key: [] };
  const voicesOf = (notes, volume) =>
    instruments.piano(
      notes.map((note) => ({ note })),
      volume
    );

  const mixHead = (notes) => ({
    key: `${notes}`,
    ...finish(mixInSlices(voicesOf(notes), { toFrame: HEAD_FRAMES })),
  });
  // This first mix also has the browser compile the mixer's loops.
  let prepared = mixHead(WARM_UP_CHORD);
  const headOf = (notes) => (prepared.key === `${notes}` ? prepared : mixHead(notes));

  function release(kind, isEnding) {
    const ending = ringing[kind].filter(isEnding);
    ringing[kind] = ringing[kind].filter((voice) => !ending.includes(voice));
    ending.forEach(({ channel, cancelRest }) => {
      cancelRest();
      channel.fadeOut();
    });
  }

  // Only the head is mixed before the sound starts. The rest joins it a moment later.
  function strike(kind, notes, level = 1) {
    const { key, pcm, factor } = headOf(notes);
    const channel = createChannel(faders.piano, level);
    const startHead = channel.cue(pcm);
    const startFrame = soonestFrame(context);
    startHead(startFrame);
    const cancelRest = clock.after(0, () => {
      const rest = mix(voicesOf(notes, factor), { fromFrame: HEAD_FRAMES });
      channel.cue(rest)(startFrame + HEAD_FRAMES);
    });
    release(kind, (voice) => voice.key === key);
    ringing[kind].push({ key, channel, cancelRest });
    release(kind, (_, index, all) => index < all.length - POLYPHONY[kind]);
    ringing[kind].forEach((voice) => voice.channel.lowerTo(level));
    wake();
  }

  return {
    setVolumes(levels) {
      for (const [name, fader] of Object.entries(faders)) {
        if (volumes) glide(fader, volumes[name], levels[name]);
        else fader.gain.value = levels[name];
      }
      volumes = levels;
    },
    prepare(likely) {
      if (likely?.chord) prepared = headOf(likely.chord);
    },
    playChord: (notes) => strike('chord', notes),
    playKey: (note, level) => strike('key', [note], level),
    dampKey: (note) => release('key', ({ key }) => key === `${note}`),
    silence: () => Object.keys(ringing).forEach((kind) => release(kind, () => true)),
    openTrack() {
      wake();
      return openTrack({ context, faders, instruments });
    },
  };
}
