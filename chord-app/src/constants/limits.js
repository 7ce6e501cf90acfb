export { DURATION_BEATS, SWING_PERCENT, TEMPO_BPM } from '../engine';

export const MAX_STEPS = 512;
export const MAX_NAME_LENGTH = 60;

export const VOLUME = { min: 0, max: 1, step: 0.05 };

export const UNDO_MS = 5000;
export const UNDO_DEPTH = 200;
export const MAX_BACKUP_MB = 50;

// Between two progressions that are brought up to the present format.
export const MIGRATION_PAUSE_MS = 100;

// When work that launch has no need of begins: clear of the first paint and the piano's loading.
export const AFTER_LAUNCH_MS = 1000;
