import disk from './disk';
import { INDEX, PIECE, SETTINGS } from './records';

// A piece is a Progression with its steps. Its one record holds both, so a single write saves it
// whole. The index only lists the pieces, and can always be rebuilt from them.

const SETTINGS_KEY = 'settings';
const INDEX_KEY = 'progressions';
const STEPS_PREFIX = 'steps:';

let indexIsWritable = false;

const indexWrite = (summaries) =>
  indexIsWritable ? [[INDEX_KEY, { progressions: summaries }]] : [];

const summaryOf = ({ progression, steps }) => ({ ...progression, stepCount: steps.length });

async function loadPiece(id) {
  const { record, problem } = await disk.read(STEPS_PREFIX + id, PIECE);
  return record?.progression.id === id ? { piece: record } : { problem: problem ?? 'damaged' };
}

/** Gives `{ summaries, problem }`, where a problem means that some record was left out. */
async function loadSummaries() {
  const index = await disk.read(INDEX_KEY, INDEX);
  const keys = await disk.keys().catch(() => null);
  const listed = new Map(index.record?.progressions.map((summary) => [summary.id, summary]));
  indexIsWritable = !index.problem;
  if (!keys) return { summaries: [...listed.values()], problem: 'damaged' };

  let { problem } = index;
  const summaries = [];
  for (const key of keys.filter((each) => each.startsWith(STEPS_PREFIX))) {
    const id = key.slice(STEPS_PREFIX.length);
    const unlisted = listed.has(id) ? null : await loadPiece(id);
    if (unlisted?.problem) problem = unlisted.problem;
    else summaries.push(unlisted ? summaryOf(unlisted.piece) : listed.get(id));
  }
  return { summaries, problem };
}

function savePiece({ progression, steps }, summaries) {
  const placed = steps.map((step, position) => ({
    ...step,
    progressionId: progression.id,
    position,
  }));
  const record = { progression, steps: placed };
  return disk.write([[STEPS_PREFIX + progression.id, record], ...indexWrite(summaries)]);
}

/** Loads give a `problem` in place of throwing. Saves resolve to whether all is now on disk. */
export default {
  loadSettings: () => disk.read(SETTINGS_KEY, SETTINGS),
  saveSettings: (settings) => disk.write([[SETTINGS_KEY, settings]]),
  loadSummaries,
  loadPiece,
  savePiece,
  deletePiece: (id, summaries) => disk.write([[STEPS_PREFIX + id, null], ...indexWrite(summaries)]),
  retry: () => disk.write([]),
  summaryOf,
};
