// The voice lines, finding one's place, and the controls round them.
import { PRESETS } from '../src/engine/index.js';
import { readMidi } from './support/midi.js';
import { expect, test } from './support/test.js';
import { touchDrag } from './support/touch.js';

const LONG_CHART = 'Eb ' + 'C F G Am '.repeat(16);

async function openSong(app, song) {
  await app.open({ pro: true, songs: [song] });
  await app.openSong();
}
const cardAt = (app, bar) => app.cards.and(app.page.getByLabel(new RegExp(`, bar ${bar}(,|$)`)));
const expectKeys = (app, notes) => expect.poll(app.litKeys).toEqual(notes);

test('the lines show held and moving notes, the hands and a rest, and say so', async ({ app }) => {
  const voicing = { ...PRESETS.solo, family: 'shell' };
  await openSong(app, { chart: 'Dm7 G7 N.C. Cmaj7', voicing });
  const [, g7, rest, afterRest] = [0, 1, 2, 3].map((index) => app.voices.nth(index));
  await expect(g7.getByRole('button')).toHaveAccessibleName(
    'Bar 2, G7. left hand: G2 down 7 semitones. right hand: F3 held, B3 down 1 semitone'
  );
  await expect(g7.locator('text')).toHaveText(['G', 'F', 'B']);
  await expect(g7.getByTestId('right-held')).toHaveCount(1);
  await expect(g7.getByTestId('left-held')).toHaveCount(0);
  await expect(rest.getByRole('button')).toHaveAccessibleName('Bar 3, Rest');
  await expect(rest.locator('path')).toHaveCount(0);
  await expect(afterRest.getByTestId(/held|moving/)).toHaveCount(0);
  await g7.tap();
  await expectKeys(app, [43, 53, 59]);
});

test('of 512 steps, only those near the view are drawn', async ({ app }) => {
  await openSong(app, { chart: 'C F G Am '.repeat(128) });
  await app.byId('overview').press('End');
  await expect(cardAt(app, 512)).toBeInViewport();
  expect(await app.voices.count()).toBeLessThan(20);
});

test('the overview jumps, and Play starts from there', async ({ app }) => {
  await openSong(app, { chart: LONG_CHART });
  await app.byId('overview').tap();
  await expect(cardAt(app, 33)).toBeInViewport({ ratio: 1 });
  await app.button('Play from bar 33').tap();
  await expect(app.byId('card-playing')).toHaveAccessibleName(/bar 33/);
  await app.button('Stop').tap();
  await app.button('Play progression').tap();
  await expect(app.byId('card-playing')).toHaveAccessibleName(/bar 1$/);
  await expect(app.byId('card-playing')).toBeInViewport();
});

test('in Waltz each bar stays a bar, and Undo and 4/4 bring the lengths back', async ({ app }) => {
  const expectBeats = (...lengths) =>
    expect(app.cards).toHaveText(lengths.map((beats) => new RegExp(`[A-G]m?${beats} beats$`)));
  await openSong(app, { chart: 'C | Am F | G' });
  await app.unfold('Rhythm');
  await app.choice('Waltz').tap();
  await expectBeats(3, 1.5, 1.5, 3);
  await expect(app.page.getByTestId('card-bar')).toHaveText(['1', '2', '2', '3']);
  await app.button('Undo last edit').tap();
  await expectBeats(4, 2, 2, 4);
  await app.button('Redo').tap();
  await app.restart();
  await app.openSong();
  await app.unfold('Rhythm');
  await app.choice('Block').tap();
  await expectBeats(4, 2, 2, 4);
});

test('a card held at the edge scrolls the timeline, and stays drawn', async ({ app }) => {
  await openSong(app, { chart: LONG_CHART });
  const dragged = app.cards.filter({ hasText: 'E♭' });
  async function beforeLifting() {
    await expect(cardAt(app, 25)).toBeInViewport({ timeout: 20000 });
    await expect(dragged).toBeInViewport();
  }
  await touchDrag(dragged, { dx: 310, holdMs: 600, beforeLifting });
  await expect(dragged).toHaveAccessibleName(/bar (2[2-9]|[3-6]\d)/);
});

test('while a loop is edited, Stop is in reach and the keys show what sounds', async ({ app }) => {
  await openSong(app, { chart: 'Dm G', tempo: 40, loop: true, countIn: true });
  await app.button('Play progression').tap();
  await expect(app.byId('beats')).toBeVisible();
  await expectKeys(app, []);
  await app.byId('card-playing').waitFor();
  await touchDrag(app.cards.first(), { dy: -90 });
  await expect(app.cardSymbols).toHaveText(['G']);
  await expectKeys(app, [62, 65, 69]);
  for (const tool of ['Rhythm', 'Voicing', 'Type chords']) {
    await app.unfold(tool);
    await expect(app.button('Stop')).toBeInViewport();
  }
  await app.editCard(0);
  await app.button('Stop').tap();
  await expect(app.byId('card-playing')).toHaveCount(0);
});

test('with automatic inversions, cards and markers show the inversion', async ({ app }) => {
  const symbols = ['C', 'Am/C', 'F/C', 'G/B'];
  await openSong(app, { chart: 'C Am F G' });
  await app.unfold('Voicing');
  await app.toggle('Automatic inversions').tap();
  await expect(app.cardSymbols).toHaveText(symbols);
  await app.toggle('Bass on its own MIDI track').tap();
  const { name, markers, bassStrikes } = readMidi((await app.exportMidi()).bytes);
  expect([name, markers]).toEqual(['Song 1', symbols]);
  expect(bassStrikes.map(([, notes]) => notes)).toEqual([[60], [60], [60], [59]]);
});

test('controls that would do nothing are not offered', async ({ app, page }) => {
  await openSong(app, { chart: 'C F', tempo: 240, voicing: PRESETS.leftHand });
  await app.unfold('Voicing');
  await expect(app.toggle('Play the bass')).not.toBeChecked();
  await expect(app.toggle('Bass on its own MIDI track')).toHaveCount(0);
  await app.unfold('Rhythm');
  await expect(app.button('Increase: Tempo')).toBeDisabled();
  await expect(page.getByRole('slider', { name: 'Swing' })).toHaveCount(0);
  await app.choice('Up').tap();
  await expect(page.getByRole('slider', { name: 'Swing' })).toBeVisible();
});

test('a typing error ends with the next edit', async ({ app, page }) => {
  await openSong(app, { chart: 'C F' });
  await app.typeChart('C9b9');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.button('Increase: Key').tap();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('scrolling over a slider leaves it alone, and sliding moves it', async ({ app, page }) => {
    const tempo = page.getByRole('slider', { name: 'Tempo' });
    await openSong(app, { chart: 'C F' });
    await app.unfold('Rhythm');
    for (const dy of [60, -40]) await touchDrag(tempo, { dx: 6, dy });
    await expect(tempo).toHaveAttribute('aria-valuenow', '100');
    await tempo.tap();
    await expect(tempo).toHaveAttribute('aria-valuenow', '140');
    await touchDrag(tempo, { dx: 120 });
    await expect(tempo).toHaveAttribute('aria-valuenow', '240');
  });

  test('the presets stay in view, in one row', async ({ app, page }) => {
    const presets = page.getByRole('radiogroup', { name: 'Preset' });
    await openSong(app, { chart: 'C F' });
    for (const tool of ['Rhythm', 'Voicing', 'Type chords']) {
      await app.unfold(tool);
      await expect(presets).toBeInViewport({ ratio: 1 });
      expect((await presets.boundingBox()).height).toBe(44);
    }
  });
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1024, height: 768 } });

  test('four chords fill the width', async ({ app }) => {
    await openSong(app, { chart: 'C Am F G' });
    const { x, width } = await app.voices.last().boundingBox();
    expect(x + width).toBeCloseTo(1024, -1);
  });
});
