import { create } from 'zustand';

import SoundService from '../services/sound/SoundService';
import { recordOf, useProgressionsStore } from './progressionsStore';
import { useSettingsStore } from './settingsStore';
import { voicedSteps } from './voicedSteps';

const STOPPED = { playingId: null, stepId: null, beat: null, sounding: null };

/**
 * The progression that is playing, its step (null in the count-in) and the beat of the bar.
 * `sounding` is the `{ chord, voicing }` that is heard, even once its step has been edited or
 * deleted. It is null in the count-in and in a rest.
 */
export const usePlaybackStore = create(() => ({ ...STOPPED, soundAvailable: true }));

const { getState, setState } = usePlaybackStore;

export const { dampKey, playChord, playKey, stop: stopSound } = SoundService;
export const { prepareChord, prepareChords, prepareKeys } = SoundService;

/** A step's `{ chord, voicing }`, or null for a rest or a step that is not there. */
function voicedStep(record, stepId) {
  const found = voicedSteps(record)[record.steps.findIndex((step) => step.id === stepId)];
  return found?.voicing ? found : null;
}

/** Plays from the step `fromStepId`, or from the first. A loop restarts at the first. */
export function playProgression(id, { fromStepId } = {}) {
  // Whatever was playing reports its end now, before this one is marked as playing.
  stopSound();
  setState({ playingId: id });
  SoundService.play(recordOf(id), {
    fromStepId,
    onPosition: ({ stepId, beat, song }) =>
      setState({ stepId, beat, sounding: voicedStep(song, stepId) }),
    onEnd: () => setState(STOPPED),
  });
}

/**
 * Plays an unsaved `{ progression, steps, voicings }` once, and leaves the store at rest. It calls
 * `onPosition({ stepId, beat })` as it goes, and `onEnd()` once however it ends.
 */
export function playOnce(song, { onPosition, onEnd } = {}) {
  const progression = { ...song.progression, loop: false };
  SoundService.play({ ...song, progression }, { onPosition, onEnd });
}

/** Sounds one step's voicing, unless the progression is playing and will get to it. */
export function auditionStep(id, stepId) {
  const step = voicedStep(recordOf(id), stepId);
  if (step && !getState().playingId) playChord(step.voicing.notes);
}

useProgressionsStore.subscribe(({ records }, before) => {
  const { playingId } = getState();
  if (!playingId || records[playingId] === before.records[playingId]) return;
  if (records[playingId]) SoundService.update(records[playingId]);
  else stopSound();
});

const applyVolumes = ({ pianoVolume, metronomeVolume }) =>
  SoundService.setVolumes({ piano: pianoVolume, metronome: metronomeVolume });

useSettingsStore.subscribe((settings, before) => {
  const changed = (field) => settings[field] !== before[field];
  if (changed('pianoVolume') || changed('metronomeVolume')) applyVolumes(settings);
});

export function startSound() {
  applyVolumes(useSettingsStore.getState());
  SoundService.start({ onAvailability: (soundAvailable) => setState({ soundAvailable }) });
}
