/** The ways that countries write chords. The first is the default. */
export const NOTATIONS = ['english', 'german', 'solfege', 'brazilian'];
