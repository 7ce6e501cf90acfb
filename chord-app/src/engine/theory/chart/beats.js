import { ChartError } from './ChartError.js';

/**
 * A Bar is a list of `{ item, beats }`, where the item is a chord, a rest, or a hold that goes on
 * with whatever sounded last.
 */

const isHold = (item) => item.type === 'hold';
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
const textOf = (items) => items.map((item) => item.text).join(' ');

/** "C - G - Am" and "C / G" only set their chords apart. */
const onlySeparates = (items) =>
  !isHold(items[0]) &&
  !isHold(items.at(-1)) &&
  items.every((item, index) => !isHold(item) || !isHold(items[index - 1]));

/** Each chord with its `weight`: one for itself, and one for each mark that holds it. */
function runsOf(items) {
  const runs = [];
  for (const item of items) {
    if (isHold(item) && runs.length > 0) runs.at(-1).weight++;
    else runs.push({ item, weight: 1 });
  }
  return runs;
}

/** Shares that come nearest to the weights, in whole beats if they can. Earlier chords get more. */
function fitted(weights, beatsPerBar) {
  const unit = weights.length <= beatsPerBar ? 1 : 0.5;
  const perWeight = beatsPerBar / unit / sum(weights);
  const units = weights.map((weight) => Math.max(1, Math.floor(weight * perWeight)));
  for (let i = 0; sum(units) * unit < beatsPerBar; i++) units[i]++;
  while (sum(units) * unit > beatsPerBar) units[units.lastIndexOf(Math.max(...units))]--;
  return units.map((count) => count * unit);
}

/** The `bar` between two bar lines, and its text as `guess` if the marks do not give its lengths. */
export function shareBar(items, beatsPerBar) {
  const counted = items.length !== beatsPerBar && onlySeparates(items);
  const runs = runsOf(counted ? items.filter((item) => !isHold(item)) : items);
  if (runs.length > 2 * beatsPerBar) throw new ChartError('uneven', textOf(items));
  const weights = runs.map((run) => run.weight);
  const exact = weights.map((weight) => (weight * beatsPerBar) / sum(weights));
  const divides = exact.every((beats) => Number.isInteger(beats * 2));
  const shares = divides ? exact : fitted(weights, beatsPerBar);
  // Everyone reads three chords in four beats as 2 + 1 + 1.
  const isKnown = divides || (runs.length === 3 && sum(weights) === 3);
  return {
    bar: runs.map(({ item }, index) => ({ item, beats: shares[index] })),
    guess: isKnown ? null : textOf(items),
  };
}

/** Whether the marks of a line without bar lines count its beats, as in "C / / / G / Am /". */
export const countsBeats = (items, beatsPerBar) =>
  items.length % beatsPerBar === 0 &&
  items.some((item, index) => index < 2 && isHold(item)) &&
  !onlySeparates(items);
