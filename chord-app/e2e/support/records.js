import { barBeats, DEFAULT_CHORD, DEFAULT_VOICING, parseChart } from '../../src/engine/index.js';

const DATE = '2027-01-05T10:00:00.000Z';
const stored = (record) => JSON.stringify({ version: 1, ...record });

export const settingsRecord = (changes) => ({
  settings: stored({
    language: 'en',
    defaultSpelling: 'flat',
    pianoVolume: 1,
    metronomeVolume: 0.7,
    showKeyLabels: true,
    reach: 'ninth',
    lastChord: DEFAULT_CHORD,
    ...changes,
  }),
});

function piece({ chart, style = 'block', ...fields }, index) {
  const progression = {
    id: `p${index}`,
    name: `Song ${index + 1}`,
    tempo: 100,
    style,
    swing: 0,
    loop: false,
    metronome: false,
    countIn: false,
    beatsPerBar: barBeats(style),
    voicing: DEFAULT_VOICING,
    createdAt: DATE,
    updatedAt: DATE,
    ...fields,
  };
  const steps = (parseChart(chart, progression.beatsPerBar).steps ?? []).map((step, position) => ({
    id: `p${index}s${position}`,
    voicingNotes: null,
    topNote: null,
    ...step,
  }));
  return { progression, steps };
}

/** What storage holds for some songs, each a `chart` and any fields of a Progression. */
export function progressionRecords(songs) {
  const pieces = songs.map(piece);
  const summary = ({ progression, steps }) => ({ ...progression, stepCount: steps.length });
  return Object.fromEntries([
    ['progressions', stored({ progressions: pieces.map(summary) })],
    ...pieces.map((each) => [`steps:${each.progression.id}`, stored(each)]),
  ]);
}
