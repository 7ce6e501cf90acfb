import { tapKey } from './support/keys.js';
import { expect, test } from './support/test.js';
import { touchAll } from './support/touch.js';

test.beforeEach(({ app }) => app.open({ pro: true }));

test('outside editing, a key changes nothing', async ({ app }) => {
  await tapKey(app, 69);
  await app.button('Edit notes').tap();
  await expect(app.choice('C4')).toBeVisible();
  await expect.poll(app.litKeys).toEqual([60, 64, 67]);
});

test('an empty keyboard names what is tapped into it, and keeps it', async ({ app }) => {
  await app.button('Edit notes').tap();
  await app.button('Clear').tap();
  await expect(app.symbol).toHaveText('No notes');
  for (const [note, title] of [
    [60, 'One note'],
    [64, 'Major 3rd'],
    [69, 'Am/C'],
    [67, 'C6'],
  ]) {
    await tapKey(app, note);
    await expect(app.symbol).toHaveText(title);
  }
  await app.choice('Am7/C').tap();
  await app.restart();
  await expect(app.symbol).toHaveText('Am7/C');
  await expect.poll(app.litKeys).toEqual([60, 64, 67, 69]);
});

test('a rootless voicing keeps its symbol as a note moves, until a tone changes', async ({
  app,
}) => {
  await app.typeSymbol('Dm7');
  await app.tab('Explorer');
  await app.choice('Rootless').tap();
  await app.button('Use D3 F3 A3 C4 E4').tap();
  await app.button('Edit notes').tap();
  await app.choice('A3').tap();
  await app.button('Move the note up an octave').tap();
  await expect.poll(app.litKeys).toEqual([50, 53, 60, 64, 69]);
  await expect(app.symbol).toHaveText('Dm7');
  await tapKey(app, 53);
  await tapKey(app, 54);
  await expect(app.symbol).toHaveText('D9');
});

test('a chord can be put down with several fingers at once', async ({ app }) => {
  await app.button('Edit notes').tap();
  await app.button('Clear').tap();
  const lift = await touchAll([62, 65, 69].map((note) => app.byId(`key-${note}`)));
  await lift();
  await expect(app.symbol).toHaveText('Dm');
});

test('leaving with too few notes brings the last chord back', async ({ app }) => {
  await app.button('Edit notes').tap();
  await app.button('Clear').tap();
  await tapKey(app, 62);
  await app.button('Done').tap();
  await expect(app.symbol).toHaveText('C');
  await expect.poll(app.litKeys).toEqual([60, 64, 67]);
});
