import { FINGERS } from '../hands.js';
import { CLEAR_FROM } from '../measures.js';
import { doublingScore, gapScore, innerScore, outerScore } from './habits.js';

/**
 * What to search. A set of pitch classes is a number with one bit for each.
 *
 * @typedef {object} Search
 * @property {object} weights A style's, from `bySemitone`.
 * @property {number[][]} outerNotes Each `[bass, top]` to try.
 * @property {?string[]} roles The role of each pitch class that may sound.
 * @property {number} needed The set of those that must.
 * @property {number} reach In semitones.
 * @property {number} shift How many semitones above the pianists' own register to play.
 * @property {boolean} allowsMud
 */

// Voicings whose scores are this close may be found in either order.
const GRAIN = 0.2;
// Under this G a tension only thickens the bass, so it goes there only if it has nowhere else.
const LOWEST_TENSION = 55;

/**
 * The keys that the hands can reach from one bass and top. `links[i][j]` is the score of going
 * from key i straight up to key j, and `ahead[i]` the most that the rest of the way can add.
 */
function ladderOf({ weights, roles, reach, shift, allowsMud }, bass, top) {
  const keys = [bass];
  for (let note = bass + 1; note < top; note++) {
    const role = roles[note % 12];
    if (!role || (role === 'tension' && note < LOWEST_TENSION && top - note > 12)) continue;
    if (note - bass <= reach || top - note <= reach) keys.push(note);
  }
  const last = keys.push(top) - 1;
  const outer = (1 << (bass % 12)) | (1 << (top % 12));
  const low = bass - shift;
  const high = top - shift;
  const links = new Array(last);
  const own = new Array(last + 1).fill(0);
  const ahead = own.slice();
  const tonesAhead = own.slice();
  for (let i = last - 1; i >= 0; i--) {
    const note = keys[i];
    const role = roles[note % 12];
    const row = (links[i] = new Array(last + 1));
    let best = -Infinity;
    for (let j = i + 1; j <= last; j++) {
      const isMuddy = !allowsMud && note < CLEAR_FROM[keys[j] - note];
      row[j] = isMuddy
        ? -Infinity
        : own[j] + gapScore(weights, note - shift, role, keys[j] - shift, low, high);
      if (row[j] + ahead[j] > best) best = row[j] + ahead[j];
    }
    ahead[i] = best;
    tonesAhead[i] = tonesAhead[i + 1] | (1 << (keys[i + 1] % 12));
    own[i] = innerScore(weights, note - shift, role, low, high);
    if (outer & (1 << (note % 12))) own[i] += doublingScore(weights, role);
  }
  const score = outerScore(weights, low, high, roles[top % 12]);
  return { keys, last, links, ahead, tonesAhead, outer, score };
}

function notesOf(path) {
  const notes = [];
  for (let node = path; node; node = node.below) notes.push(node.ladder.keys[node.at]);
  return notes.reverse();
}

/**
 * The `count` likeliest voicings that two hands can play, as `{ notes, score }`, nearly in order.
 * It grows them from the bass up, always taking up the one that can still score most.
 */
export function likeliest(search, count) {
  const { weights, roles, needed, reach } = search;
  const ladders = search.outerNotes.map(([bass, top]) => ladderOf(search, bass, top));
  const best = Math.max(...ladders.map(({ score, ahead }) => score + ahead[0]));
  const queue = [];
  let turn = 0;
  const enqueue = (path, hope) => {
    const place = Math.floor((best - hope) / GRAIN);
    (queue[place > turn ? place : turn] ??= []).push(path);
  };
  for (const ladder of ladders) {
    const { score, ahead, outer } = ladder;
    const path = { ladder, at: 0, below: null, score, tones: outer, left: 1, right: 1 };
    if (ahead[0] > -Infinity) enqueue(path, score + ahead[0]);
  }

  function grow(path) {
    const { ladder, at, tones, left, right } = path;
    const { keys, last, ahead, tonesAhead, outer } = ladder;
    const links = ladder.links[at];
    // Skipping past the last key of a needed tone would lose it for good.
    for (let j = at + 1; j <= last && (needed & ~(tones | tonesAhead[j - 1])) === 0; j++) {
      if (links[j] + ahead[j] === -Infinity) continue;
      const note = keys[j];
      const inLeft = j < last && left < FINGERS && note - keys[0] <= reach;
      if (j < last && !inLeft && (right === FINGERS || keys[last] - note > reach)) continue;
      const tone = 1 << (note % 12);
      const doubling = tones & ~outer & tone ? doublingScore(weights, roles[note % 12]) : 0;
      const score = path.score + links[j] + doubling;
      enqueue(
        {
          ladder,
          at: j,
          below: path,
          score,
          tones: tones | tone,
          left: inLeft ? left + 1 : left,
          right: inLeft ? right : right + 1,
        },
        score + ahead[j]
      );
    }
  }

  const found = [];
  for (; turn < queue.length && found.length < count; turn++) {
    for (const path of queue[turn] ?? []) {
      if (path.at < path.ladder.last) grow(path);
      else found.push({ notes: notesOf(path), score: path.score });
    }
  }
  return found;
}
