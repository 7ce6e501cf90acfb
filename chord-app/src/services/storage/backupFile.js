import { DAMAGED, decode, FORMAT_VERSION } from './format';
import { readRecord, toStored } from './progressionRecord';
import { haveOwnIds } from './records';
import { readSettings } from './settingsStorage';

const KIND = 'chord-voicing-tool backup';

const twoDigits = (number) => String(number).padStart(2, '0');

/** Named for the user's own day: 'chord-backup-2027-01-05.json'. */
export const backupFileName = (date) =>
  `chord-backup-${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}.json`;

// A line for each step keeps the file readable, at under half the size of fully indented JSON.
const block = (open, lines, close, indent) =>
  `${open}${lines.map((line) => `\n${indent}  ${line}`).join(',')}\n${indent}${close}`;

const fieldLines = (fields) =>
  Object.entries(fields).map(([name, value]) => `"${name}": ${JSON.stringify(value)}`);

function progressionText(record) {
  const { steps, ...fields } = toStored(record);
  const stepLines = steps.map((step) => JSON.stringify(step));
  const lines = [...fieldLines(fields), `"steps": ${block('[', stepLines, ']', '      ')}`];
  return block('{', lines, '}', '    ');
}

export function writeBackup({ settings, records, createdAt }) {
  const lines = [
    ...fieldLines({ kind: KIND, version: FORMAT_VERSION, createdAt }),
    `"settings": ${block('{', fieldLines(settings), '}', '  ')}`,
    `"progressions": ${block('[', records.map(progressionText), ']', '  ')}`,
  ];
  return `${block('{', lines, '}', '')}\n`;
}

/** Gives `{ settings, records }`, or a `problem`: 'notBackup', 'damaged' or 'newer'. */
export function readBackup(text, reach) {
  // Looked for as text, so that a file that is cut off is still known for a backup.
  if (!text.includes(KIND)) return { problem: 'notBackup' };
  // Trimming also drops a byte order mark.
  const { stored, problem } = decode(text.trim());
  if (problem) return { problem };
  const { kind, version, settings, progressions } = stored;
  if (kind !== KIND || !Array.isArray(progressions)) return DAMAGED;
  const records = progressions.map((each) => readRecord({ ...each, version }, reach));
  if (records.includes(null) || !haveOwnIds(records.map((each) => each.progression)))
    return DAMAGED;
  return { settings: readSettings({ ...settings }).settings, records };
}
