import { create } from 'zustand';

import SoundService from '../services/sound/SoundService';
import { pieceOf, useProgressionsStore } from './progressionsStore';
import { useSettingsStore } from './settingsStore';
import { voicedSteps } from './voicedSteps';

const STOPPED = { playingId: null, stepId: null, beat: null };

/** The progression that is playing, its step (null in the count-in) and the beat of the bar. */
export const usePlaybackStore = create(() => ({ ...STOPPED, soundAvailable: true }));

const { getState, setState } = usePlaybackStore;

export const { playChord, playKey, prepareChord, stop: stopSound } = SoundService;

const songOf = (piece) => ({
  ...piece,
  voicings: voicedSteps(piece).map(({ voicing }) => voicing.notes),
});

export function playProgression(id) {
  // Whatever was playing reports its end now, before this one is marked as playing.
  stopSound();
  setState({ playingId: id });
  SoundService.play(songOf(pieceOf(id)), { onPosition: setState, onEnd: () => setState(STOPPED) });
}

/** Sounds one step's voicing, unless the progression is playing and will get to it. */
export function auditionStep(id, stepId) {
  const { steps, voicings } = songOf(pieceOf(id));
  if (!getState().playingId) playChord(voicings[steps.findIndex((step) => step.id === stepId)]);
}

useProgressionsStore.subscribe(({ pieces }, before) => {
  const { playingId } = getState();
  if (!playingId || pieces[playingId] === before.pieces[playingId]) return;
  if (pieces[playingId]) SoundService.update(songOf(pieces[playingId]));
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
