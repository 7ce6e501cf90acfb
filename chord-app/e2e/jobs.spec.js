// Whole jobs, from launch to result, as the people that the app is for would do them.
import { readMidi } from './support/midi.js';
import { driveSheet } from './support/sheet.js';
import { expect, test } from './support/test.js';

const A_SECTION = 'Bbmaj7 G7 | Cm7 F7 | Dm7 G7b9 | Cm7 F7 | Fm7 Bb7 | Ebmaj7 Ab7 | Cm7 F7 | Bb6';
const BRIDGE = 'D7 | % | G7 | % | C7 | % | F7 | %';
const RHYTHM_CHANGES = [A_SECTION, A_SECTION, BRIDGE, A_SECTION].join('\n');

test('a free user compares the voicings of five triads', async ({ app }) => {
  await app.open();
  const triads = [
    ['C', 'maj', 'C G E'],
    ['A', 'min', 'A E C'],
    ['B', 'dim', 'B F D'],
    ['E♭', 'aug', 'E♭ B G'],
    ['D', 'sus4', 'D A G'],
  ];
  for (const [root, quality, third] of triads) {
    await app.choice(root).tap();
    await app.choice(quality).tap();
    await app.button('Explore voicings').tap();
    await app.rows.nth(1).tap();
    await expect(app.notes).toHaveText(new RegExp(`^${root} .* ${root}$`));
    await app.button(`Use ${third}`).tap();
    await expect(app.heading('Builder')).toBeVisible();
    await expect(app.notes).toHaveText(third);
  }
  await app.restart();
  await expect(app.symbol).toHaveText('Dsus4');
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1024, height: 768 } });

  test('a teacher shows the shell and rootless voicings of a ii–V–I', async ({ app }) => {
    await app.open({ pro: true });
    await app.tab('Progressions');
    await app.button('Create').tap();
    await app.typeChart('dm7 g7 cmaj7');
    await app.unfold('Voicing');
    const lessons = {
      Shell: [
        [50, 53, 60],
        [43, 53, 59],
        [48, 52, 59],
      ],
      Rootless: [
        [50, 53, 57, 60, 64],
        [43, 53, 57, 59, 64],
        [48, 52, 57, 59, 62],
      ],
    };
    for (const [family, voicings] of Object.entries(lessons)) {
      await app.choice(family).tap();
      for (const [index, notes] of voicings.entries()) {
        await app.editCard(index);
        await app.button('Play').tap();
        await expect.poll(app.litKeys).toEqual(notes);
        await expect(app.byId('step-sheet').getByTestId('left-hand')).toBeInViewport();
      }
      await app.button('Done').tap();
    }
  });
});

test('a producer types, smooths, pins, loops, edits and exports a song', async ({ app, page }) => {
  await app.open({ pro: true });
  await app.tab('Progressions');
  await app.button('New').tap();
  await app.button('Rename: Progression 1').tap();
  await app.field('Name').fill('Rhythm changes');
  await app.button('Save').tap();
  await app.typeChart(RHYTHM_CHANGES);
  await app.unfold('Voicing');
  await app.choice('Two hands').tap();
  await app.choice('Smooth').tap();

  const sheet = driveSheet(app);
  const pins = [];
  for (const index of [0, 1]) {
    await app.editCard(index);
    await sheet.show('voicing');
    await sheet.pinRow(1);
    await sheet.show('chord');
    await expect(app.cards.nth(index)).toHaveAccessibleName(/pinned/);
    pins.push(await app.litKeys());
  }
  await app.button('Done').tap();

  await app.toggle('Loop').tap();
  await app.unfold('Rhythm');
  await app.choice('Up').tap();
  const swing = page.getByRole('slider', { name: 'Swing' });
  await swing.tap();
  const swingPercent = Number(await swing.getAttribute('aria-valuenow'));
  expect(swingPercent).toBeGreaterThan(25);
  await app.choice('Block').tap();
  await app.button('Play progression').tap();
  await app.editCard(2);
  await app.tone('9').tap();
  await app.field('Length in beats').fill('1,5');
  await app.button('Done').tap();
  await expect(app.button('Stop')).toBeVisible();

  const { fileName, bytes } = await app.exportMidi();
  const { strikes, endTicks } = readMidi(bytes);
  expect(fileName).toBe('Rhythm changes.mid');
  expect(strikes).toHaveLength(53);
  expect(strikes.slice(0, 2).map(([, notes]) => notes)).toEqual(pins);
  expect(strikes[2][1].map((note) => note % 12)).toContain(2);
  expect(strikes[3][0]).toBe(5.5 * 480 + Math.round(0.8 * swingPercent));
  expect(endTicks[1]).toBe((32 * 4 - 0.5) * 480);
});

/** Walks the overview from the start, and gives each step's lit keys. */
async function shownSteps(app, count) {
  const overview = app.byId('overview');
  const shown = [];
  for (let index = 0; index < count; index++) {
    await overview.press(index === 0 ? 'Home' : 'ArrowRight');
    await expect(overview).toHaveAttribute('aria-valuenow', String(index + 1));
    shown.push(await app.litKeys());
  }
  return shown;
}

test('a pianist voices a song, gives it a melody, shapes a chord and exports it', async ({
  app,
  page,
}) => {
  test.slow();
  const [stepCount, bar27, melody] = [53, 42, [77, 74, 75, 72]];
  const sheet = driveSheet(app);
  await app.open({ pro: true });
  await app.tab('Progressions');
  await app.button('New').tap();
  await app.typeChart(RHYTHM_CHANGES);
  await app.choice('Solo').tap();

  const { width } = await app.byId('overview').boundingBox();
  await app.byId('overview').tap({ position: { x: width * 0.82, y: 22 } });
  const card = page.getByRole('button', { name: /^Dm7, 2 beats, bar 27/ });
  await expect(card).toBeInViewport({ ratio: 1 });
  await card.tap();
  await expect(sheet.bar).toContainText('Bar 27');

  await sheet.show('melody');
  await sheet.tapKeys(...melody);
  await expect(sheet.bar).toContainText('Bar 29');
  await sheet.button('Previous chord').tap();
  await sheet.show('notes');
  await expect.poll(async () => (await app.litKeys()).at(-1)).toBe(melody[3]);
  const led = await app.litKeys();
  const inner = led.length - 2;
  const shaped = led.with(inner, led[inner] - 12).sort((a, b) => a - b);
  await sheet.moveNote(inner, 'down');
  await expect.poll(app.litKeys).toEqual(shaped);
  await expect(page.getByTestId('pinned-notes')).toBeInViewport();
  await expect(page.getByTestId('melody-heads').last()).toBeInViewport();
  await app.button('Done').tap();

  for (const [button, key] of [
    ['Decrease: Key', 'A'],
    ['Decrease: Key', 'A♭'],
    ['Undo last edit', 'A'],
    ['Redo', 'A♭'],
  ]) {
    await app.button(button).tap();
    await expect(app.byId('key')).toHaveText(key);
  }
  const shown = await shownSteps(app, stepCount);
  const down = (notes) => notes.map((note) => note - 2);
  expect(shown.slice(bar27, bar27 + 4).map((notes) => notes.at(-1))).toEqual(down(melody));
  expect(shown[bar27 + 3]).toEqual(down(shaped));

  await app.restart();
  await app.openSong('Progression 1');
  const { name, markers, strikes, endTicks } = readMidi((await app.exportMidi()).bytes);
  expect(strikes.map(([, notes]) => notes)).toEqual(shown);
  expect([name, markers[bar27], endTicks[1]]).toEqual(['Progression 1', 'Cm7', 32 * 4 * 480]);
});
