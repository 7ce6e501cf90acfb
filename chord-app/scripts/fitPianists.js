// Fits the weights of the solo and pop families, and writes them into the engine.
// Usage: node chord-app/scripts/fitPianists.js pianists.json
// The file is a list of { style: 'solo' | 'pop', chords: [[symbol, notes]] }.
import { readFileSync, writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

import { choicesIn, WEIGHT_COUNT, weightsFrom } from './pianists/choices.js';
import { fitSoftmax } from './pianists/softmax.js';

const OUTPUT = new URL('../src/engine/voicing/pianist/weights.js', import.meta.url);
const HEADING = `// Written by scripts/fitPianists.js. habits.js says what each table means.
// solo: fitted to the Chord Jazzification dataset, annotated by Tsung-Ping Chen, Satoru Fukayama,
// Masataka Goto and Li Su (ISMIR 2020).
// pop: fitted to POP909, by Ziyu Wang and others at Music X Lab (ISMIR 2020).`;

const pieces = JSON.parse(readFileSync(process.argv[2], 'utf8'));
function fit(style, prior) {
  const played = pieces.filter((piece) => piece.style === style).flatMap((piece) => piece.chords);
  return fitSoftmax(choicesIn(played), prior);
}
const solo = fit('solo', new Array(WEIGHT_COUNT).fill(0));
// Where the pop songs show nothing, such as under a high melody, pop plays as solo does.
const pop = fit('pop', solo);

const styles = Object.entries({ SOLO: solo, POP: pop }).map(([name, fitted]) => {
  const weights = weightsFrom((index) => Number(fitted[index].toFixed(2)));
  return `export const ${name}_WEIGHTS = ${JSON.stringify(weights)};`;
});
const options = { ...(await resolveConfig(OUTPUT)), parser: 'babel' };
writeFileSync(OUTPUT, await format([HEADING, ...styles].join('\n\n'), options));
