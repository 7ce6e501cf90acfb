import { ChartError } from './ChartError.js';

// As many as the longest text can hold without a repeat.
const MAX_BARS = 10000;

/** Takes the count beside a repeat's closing sign into that sign: ":| x3" and "x3 :|". */
function withCountedCloses(form) {
  const signs = [];
  for (const sign of form) {
    const last = signs.at(-1);
    const pair = `${last?.type} ${sign.type}`;
    if (pair === 'close times' || pair === 'times close') {
      signs[signs.length - 1] = { type: 'close', count: sign.count ?? last.count };
    } else if (pair === 'ending ending') {
      signs[signs.length - 1] = { type: 'ending', passes: last.passes + sign.passes };
    } else signs.push(sign);
  }
  return signs;
}

/** The Bars of a form in the order that they are played. */
export function writeOut(form) {
  const played = [];
  // These are all places in `played`.
  const opens = [];
  let repeatStart = 0;
  let lineStart = 0;
  let stanzaStart = 0;
  let stanzaCount = 1;
  // The ending being played, and the bars that led to the one before it.
  let ending = null;
  let body = null;

  function play(bars, times = 1) {
    if (played.length + bars.length * times > MAX_BARS) throw new ChartError('tooMany');
    for (let i = 0; i < times; i++) played.push(...bars);
  }

  function close({ count }) {
    if (!ending) {
      body = null;
      play(played.slice(opens.pop() ?? repeatStart), (count ?? 2) - 1);
    } else {
      const tail = played.slice(ending.start);
      body ??= played.slice(opens.pop() ?? repeatStart, ending.start);
      play([...body, ...tail], (count ? Math.max(count - 1, 1) : ending.passes) - 1);
      play(body);
    }
    ending = null;
    repeatStart = played.length;
  }

  function endStanza(nextCount = 1) {
    play(played.slice(stanzaStart), stanzaCount - 1);
    stanzaStart = played.length;
    stanzaCount = nextCount;
  }

  const actions = {
    bar: ({ bar }) => play([bar]),
    open() {
      opens.push(played.length);
      ending = body = null;
    },
    close,
    ending: ({ passes }) => (ending = { start: played.length, passes }),
    from: () => (lineStart = played.length),
    times({ count }) {
      play(played.slice(lineStart), count - 1);
      lineStart = played.length;
    },
    section({ count }) {
      endStanza(count);
      repeatStart = played.length;
      ending = body = null;
    },
    break: () => endStanza(),
    stanza({ count }) {
      stanzaCount = count;
      // Before any chord it counts what follows, as a label does.
      if (played.length > stanzaStart) endStanza();
    },
  };
  withCountedCloses(form).forEach((sign) => actions[sign.type](sign));
  endStanza();
  return played;
}
