export * from './limits.js';
export { createMemo } from './memo.js';
export * from './score/index.js';
export * from './theory/index.js';
export * from './voicing/index.js';
