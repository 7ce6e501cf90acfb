import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const MIDI_TYPE = { mimeType: 'audio/midi', UTI: 'public.midi-audio' };

// The receiving app may read the file after the sheet has closed, so it stays until the next one.
function writeOnlyExport(fileName, bytes) {
  const folder = new Directory(Paths.cache, 'export');
  if (folder.exists) folder.delete();
  folder.create();
  // File's own joining leaves [ ] ^ { } unencoded, and Android cannot parse such a URI.
  const file = new File(folder.uri + encodeURIComponent(fileName));
  file.write(bytes);
  return file;
}

export default {
  /** Offers a MIDI file in the share sheet. Resolves when the sheet closes, shared or not. */
  async shareMidi({ fileName, bytes }) {
    try {
      await shareAsync(writeOnlyExport(fileName, bytes).uri, MIDI_TYPE);
    } catch (error) {
      // A second tap on Android, while the sheet from the first is coming up.
      if (error.code !== 'ERR_SHARING_IN_PROGRESS') throw error;
    }
  },
};
