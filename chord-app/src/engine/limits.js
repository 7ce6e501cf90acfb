export const TEMPO_BPM = { min: 40, max: 240, step: 1 };
export const SWING_PERCENT = { min: 0, max: 75, step: 1 };
export const DURATION_BEATS = { min: 0.5, max: 16, step: 0.5 };
