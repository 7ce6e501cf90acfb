// Some browsers read the Blob only once the user has chosen where to save it.
const KEEP_BLOB_MS = 60000;

export default {
  /** Downloads a MIDI file. */
  async shareMidi({ fileName, bytes }) {
    const url = URL.createObjectURL(new Blob([bytes], { type: 'audio/midi' }));
    setTimeout(() => URL.revokeObjectURL(url), KEEP_BLOB_MS);
    Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  },
};
