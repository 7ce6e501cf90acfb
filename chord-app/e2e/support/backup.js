import { readFileSync } from 'node:fs';

// Both start from Settings.

export async function downloadBackup(app) {
  const downloading = app.page.waitForEvent('download');
  await app.button(app.words.backup.backUp).tap();
  const download = await downloading;
  return {
    fileName: download.suggestedFilename(),
    text: readFileSync(await download.path(), 'utf8'),
  };
}

export async function chooseBackup(app, text) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.button(app.words.backup.restore).tap();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await choosing).setFiles(file);
}
