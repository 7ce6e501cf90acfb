export const TIMEOUT_MS = 10000;

// Leaves a signed record under the 2,048 bytes that secure storage can be relied on to hold.
export const MAX_CODE_LENGTH = 1800;
