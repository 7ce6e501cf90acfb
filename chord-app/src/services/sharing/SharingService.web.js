// Some browsers read the Blob only once the user has chosen where to save it.
const KEEP_BLOB_MS = 60000;

async function download(fileName, content, type) {
  const url = URL.createObjectURL(new Blob([content], { type }));
  setTimeout(() => URL.revokeObjectURL(url), KEEP_BLOB_MS);
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export default {
  shareMidi: ({ fileName, bytes }) => download(fileName, bytes, 'audio/midi'),
  shareJson: ({ fileName, text }) => download(fileName, text, 'application/json'),

  /** Gives the chosen file, which has `size` and `text()`, or null. */
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      const finish = () => {
        input.remove();
        resolve(input.files[0] ?? null);
      };
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      // Safari sends no event to an input that is not in the page.
      document.body.append(input);
      input.click();
    }),
};
