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
import { touchAll, touchDrag } from './support/touch.js';

test.beforeEach(({ page }) => recordAudio(page));

test('a key sounds while it is still held', async ({ app, page }) => {
  await app.open();
  await clearRecording(page);
  await app.button('A4').hover();
  await page.mouse.down();
  await waitForRecording(page, 1);
  expect(soundingNotes(await readRecording(page), [67, 68, 69, 70, 71])).toEqual([69]);
});

test('five fingers sound five keys together', async ({ app, page }) => {
  const notes = [60, 62, 64, 66, 69];
  await app.open();
  await clearRecording(page);
  const lift = await touchAll(notes.map((note) => app.byId(new RegExp(`^key-${note}`))));
  await expect(page.getByTestId(/^held-/)).toHaveCount(5);
  await clearRecording(page);
  await waitForRecording(page, 0.6);
  const octave = Array.from({ length: 12 }, (_, index) => 60 + index);
  expect(soundingNotes(await readRecording(page), octave)).toEqual(notes);
  await lift();
  await expect(page.getByTestId(/^held-/)).toHaveCount(0);
});

test('a swipe scrolls the keys and leaves no note ringing', async ({ app, page }) => {
  await app.open();
  await clearRecording(page);
  const key = app.button('A4');
  const before = await key.boundingBox();
  await touchDrag(key, { dx: -120 });
  await expect.poll(async () => (await key.boundingBox()).x).toBeLessThan(before.x - 60);
  await expect(page.getByTestId(/^held-/)).toHaveCount(0);
  await clearRecording(page);
  await waitForRecording(page, 0.6);
  expect(loudnessDb(excerpt(await readRecording(page), 0.3, 0.6))).toBeLessThan(-100);
});

test('Enter sounds the key that has the focus', async ({ app, page }) => {
  await app.open();
  await clearRecording(page);
  await app.button('A4').press('Enter');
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

test('a metronome turned down to nothing never clicks', async ({ app, page }) => {
  await app.open({ pro: true, songs: [{ chart: 'C', countIn: true, tempo: 60 }] });
  // Chromium puts the fader to sleep only once it has had something to play.
  await app.openSong();
  await clearRecording(page);
  await app.button('Play progression').tap();
  await waitForRecording(page, 0.5);
  await app.button('Back').tap();
  await app.tab('Settings');
  const down = app.button(`Decrease: ${app.words.settings.metronomeVolume}`);
  while (!(await app.text('0%').isVisible())) await down.tap();
  await app.openSong();
  await clearRecording(page);
  await app.button('Play progression').tap();
  await waitForRecording(page, 2);
  expect(loudnessDb(excerpt(await readRecording(page), 0, 2))).toBeLessThan(-100);
});

test('the screen is kept on while a progression plays', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.holds = 0;
    navigator.wakeLock.request = async () => {
      window.holds++;
      return { release: () => window.holds-- };
    };
  });
  await app.open({ pro: true, songs: [{ chart: 'C F', loop: true }] });
  await app.openSong();
  await app.button('Play progression').tap();
  await expect.poll(() => page.evaluate('holds')).toBe(1);
  await app.button('Stop').tap();
  await expect.poll(() => page.evaluate('holds')).toBe(0);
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
