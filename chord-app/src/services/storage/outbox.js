// Storage is used by one job at a time, in order. The user's work waits here until it is written.

const waiting = new Map();
const failed = new Set();
let turn = Promise.resolve();
let report = () => {};

/** Runs a job after every earlier one, and gives its result. */
export function inTurn(job) {
  const result = turn.then(job);
  turn = result.catch(() => {});
  return result;
}

/** Gives whether any write went through. */
async function tryEach() {
  let progressed = false;
  // A newer write that arrives for a key further on takes the older one's place.
  for (const key of [...waiting.keys()]) {
    const write = waiting.get(key);
    try {
      await write();
      if (waiting.get(key) === write) waiting.delete(key);
      failed.delete(key);
      progressed = true;
    } catch {
      failed.add(key);
    }
  }
  return progressed;
}

/** Tries all that waits. A write can make room for one that failed before it, so it goes round. */
export const flush = () =>
  inTurn(async () => {
    while ((await tryEach()) && failed.size > 0);
    report([...failed]);
  });

/** Writes a key, in place of any write that still waits for it. If it rejects, it stays waiting. */
export function send(key, write) {
  waiting.set(key, write);
  return flush();
}

export const isWaiting = (key) => waiting.has(key);

/** After each flush, the listener gets the keys that could not be written. */
export function onFlushed(listener) {
  report = listener;
}
