import {
  barBeats,
  DEFAULT_CHORD,
  DEFAULT_VOICING,
  leadingOptions,
  leadVoices,
  parseChart,
} from '../../src/engine/index.js';

const DATE = '2027-01-05T10:00:00.000Z';
const stored = (record) => JSON.stringify({ version: 2, ...record });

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

function storedProgression({ chart, style = 'block', ...fields }, index) {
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
  const reach = 'ninth';
  const voicings = leadVoices(steps, leadingOptions(progression, reach));
  return {
    progression,
    reach,
    steps: steps.map((step, i) => ({ ...step, ledNotes: voicings[i] })),
  };
}

/** What storage holds for some songs, each a `chart` and any fields of a Progression. */
export function progressionRecords(songs) {
  const all = songs.map(storedProgression);
  const summary = ({ progression, steps }) => ({ ...progression, stepCount: steps.length });
  return Object.fromEntries([
    ['progressions', stored({ progressions: all.map(summary) })],
    ...all.map((each) => [`steps:${each.progression.id}`, stored(each)]),
  ]);
}
