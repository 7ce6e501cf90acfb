import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const MIDI_TYPE = { mimeType: 'audio/midi', UTI: 'public.midi-audio' };
const JSON_TYPE = { mimeType: 'application/json', UTI: 'public.json' };

// The receiving app may read the file after the sheet has closed, so it stays until the next one.
function writeOnlyExport(fileName, content) {
  const folder = new Directory(Paths.cache, 'export');
  if (folder.exists) folder.delete();
  folder.create();
  // File's own joining leaves [ ] ^ { } unencoded, and Android cannot parse such a URI.
  const file = new File(folder.uri + encodeURIComponent(fileName));
  file.write(content);
  return file;
}

/** Resolves when the sheet closes. Neither phone tells whether the file was shared. */
async function share(fileName, content, type) {
  try {
    await shareAsync(writeOnlyExport(fileName, content).uri, type);
  } catch (error) {
    // A second tap on Android, while the sheet from the first is coming up.
    if (error.code !== 'ERR_SHARING_IN_PROGRESS') throw error;
  }
}

export default {
  shareMidi: ({ fileName, bytes }) => share(fileName, bytes, MIDI_TYPE),
  shareJson: ({ fileName, text }) => share(fileName, text, JSON_TYPE),

  /**
   * Gives the chosen file, which has `size` and `text()`, or null. Any type may be chosen, because
   * mail and cloud apps often lose a JSON file's.
   */
  pickFile: async () => (await File.pickFileAsync()).result,
};
