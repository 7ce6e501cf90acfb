export * from './limits.js';
export * from './score/index.js';
export * from './theory/index.js';
export * from './voicing/index.js';
