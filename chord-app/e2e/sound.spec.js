import {
  clearRecording,
  excerpt,
  loudnessDb,
  onsetsSec,
  readRecording,
  recordAudio,
  soundingNotes,
  waitForRecording,
} from './support/audio.js';
import { expect, test } from './support/test.js';

test.beforeEach(({ page }) => recordAudio(page));

test('a key sounds while it is still held', async ({ app, page }) => {
  await app.open();
  await clearRecording(page);
  await app.button('A4').hover();
  await page.mouse.down();
  await waitForRecording(page, 1);
  expect(soundingNotes(await readRecording(page), [67, 68, 69, 70, 71])).toEqual([69]);
});

test('an edit is heard by the next step, without a restart', async ({ app, page }) => {
  await app.open({ pro: true, songs: [{ chart: 'C C', tempo: 40 }] });
  await app.openSong();
  await clearRecording(page);
  await app.button('Play progression').tap();
  await app.editCard(1);
  await app.choice('min').tap();
  await waitForRecording(page, 8);

  const recording = await readRecording(page);
  const [first, second] = onsetsSec(recording);
  const third = (sec) => soundingNotes(excerpt(recording, sec, sec + 0.5), [63, 64]);
  expect(second - first).toBeCloseTo(6, 2);
  expect([third(first), third(second)]).toEqual([[64], [63]]);
});

test('leaving the Designer stops the sound', async ({ app, page }) => {
  await app.open({ pro: true, songs: [{ chart: 'C F', loop: true, style: 'up' }] });
  await app.openSong();
  await clearRecording(page);
  await app.button('Play progression').tap();
  await waitForRecording(page, 1);
  expect(loudnessDb(await readRecording(page))).toBeGreaterThan(-40);
  await app.button('Back').tap();
  await clearRecording(page);
  await waitForRecording(page, 1.2);
  expect(loudnessDb(excerpt(await readRecording(page), 0.5, 1.2))).toBeLessThan(-100);
});
