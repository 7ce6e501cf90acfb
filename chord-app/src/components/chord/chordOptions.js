import { ALTERATIONS, QUALITIES, TRIADS, withSigns } from '../../engine';

// The chips of the chord controls. `locked` is what useLocks gives.

/** Choices beyond the Builder's main rows, which wait under "More". */
export const MORE_QUALITIES = ['7sus4', '7sus2', '7no3', '5'];
export const MORE_ALTERATIONS = ['#11', 'b13'];

export const FOUR_NOTE_QUALITIES = QUALITIES.filter(
  (quality) => ![...TRIADS, ...MORE_QUALITIES].includes(quality)
);
export const MAIN_ALTERATIONS = ALTERATIONS.filter((tone) => !MORE_ALTERATIONS.includes(tone));

export const PITCH_CLASSES = Array.from({ length: 12 }, (_, pitch) => pitch);

export const qualityOptions = (qualities, locked) =>
  qualities.map((value) => ({ value, label: withSigns(value), locked: locked('quality', value) }));
