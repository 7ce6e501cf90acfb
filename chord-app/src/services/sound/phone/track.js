import { toFrames } from '../mix/wav';

// The first part is mixed while the user waits. Later ones are long, so that seams are rare.
const FIRST_AHEAD_SEC = { needed: 4, wanted: 4 };
const LATER_AHEAD_SEC = { needed: 2, wanted: 30 };
const LOAD_AHEAD_SEC = 0.5;
const MIN_LOAD_SEC = 0.1;
const MAX_LATENCY_SEC = 0.3;
// Timers count whole milliseconds.
const SLACK_SEC = 0.0005;
// Keeps a player running past its part's end, so that only the system can have paused it.
const TAIL_SEC = 0.25;

/**
 * The transport's track on a phone. Passages are joined into parts, one WAV each, and two decks
 * take turns: the next is started early by as long as the last one took to make a sound.
 */
export function openTrack({ decks, mixPassage, clock, onInterrupt }) {
  let unwritten = [];
  // `{ deck, startSec, endSec, playedAtMs, hasSounded }`, two at most.
  let parts = [];
  // The song's time at one moment of the wall clock, and how far the started parts reach.
  let anchor = null;
  let reachSec = 0;
  let latencySec = 0;
  let cancelTimer;

  const secondsSince = (ms) => (clock.nowMs() - ms) / 1000;
  const heardSec = () => (anchor ? Math.min(anchor.sec + secondsSince(anchor.atMs), reachSec) : 0);
  const isStarted = (part) => part.playedAtMs !== undefined;
  const cueSec = (part) => part.startSec - latencySec;

  function writePart() {
    const { startSec } = unwritten[0];
    const { endSec } = unwritten[unwritten.length - 1];
    const pieces = unwritten.map(({ pcm, startSec: pieceSec }) => ({
      pcm,
      startFrame: toFrames(pieceSec - startSec),
    }));
    const part = { deck: decks.find((deck) => deck !== parts[0]?.deck), startSec, endSec };
    part.deck.load(pieces, toFrames(endSec - startSec + TAIL_SEC));
    part.deck.onStatus = (status) => takeStatus(part, status);
    parts.push(part);
    unwritten = [];
  }

  function startPart(part) {
    anchor = { sec: heardSec(), atMs: clock.nowMs() };
    reachSec = part.endSec;
    part.playedAtMs = anchor.atMs;
    part.deck.play();
  }

  // A status can wait behind other work, so the time is read afresh from the player.
  function takeStatus(part, status) {
    if (!parts.includes(part)) return;
    if (!isStarted(part)) return advance();
    const { playing, currentTime } = part.deck.player;
    if (playing && currentTime > 0) {
      if (!part.hasSounded) {
        const tookSec = secondsSince(part.playedAtMs) - currentTime;
        latencySec = Math.min(Math.max(tookSec, 0), MAX_LATENCY_SEC);
      }
      part.hasSounded = true;
      anchor = { sec: part.startSec + currentTime, atMs: clock.nowMs() };
    } else if (part.hasSounded && !status.isBuffering) {
      if (part.startSec + currentTime < part.endSec) onInterrupt();
    }
  }

  function advance() {
    const isDue = (sec) => heardSec() >= sec - SLACK_SEC;
    if (parts[0] && isStarted(parts[0]) && isDue(parts[0].endSec)) parts.shift().deck.pause();
    if (parts.length < 2 && unwritten[0] && isDue(unwritten[0].startSec - LOAD_AHEAD_SEC)) {
      writePart();
    }
    const next = parts.find((part) => !isStarted(part));
    if (next && isDue(cueSec(next)) && next.deck.player.isLoaded) startPart(next);

    // The transport's ticks are too coarse for a seam, which gets a timer of its own.
    const dueSec = parts
      .map((part) => (isStarted(part) ? part.endSec : cueSec(part)))
      .filter((sec) => !isDue(sec));
    cancelTimer?.();
    if (dueSec.length === 0) return;
    cancelTimer = clock.after(Math.round((Math.min(...dueSec) - heardSec()) * 1000), advance);
  }

  return {
    heardSec,
    settledSec: () => heardSec() + latencySec + MIN_LOAD_SEC,
    aheadSec: () => (anchor ? LATER_AHEAD_SEC : FIRST_AHEAD_SEC),

    feed(passages) {
      for (const passage of passages) {
        const { startSec, endSec } = passage;
        unwritten.push({ startSec, endSec, pcm: mixPassage(passage) });
      }
      advance();
    },

    cutAt(sec) {
      unwritten = unwritten.filter(({ startSec }) => startSec < sec);
      parts = parts.filter(({ startSec }) => startSec < sec);
      parts.forEach((part) => (part.endSec = Math.min(part.endSec, sec)));
      reachSec = Math.min(reachSec, sec);
    },

    stop() {
      cancelTimer?.();
      parts = [];
      unwritten = [];
      decks.forEach((deck) => deck.fadeOut());
    },
  };
}
