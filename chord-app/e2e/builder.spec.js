import { expect, test } from './support/test.js';

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the symbol, notes, Play and every chord tone stay in view', async ({ app }) => {
    await app.open({ pro: true });
    await app.typeSymbol('C13');
    for (const control of [app.choice('Drop 3'), app.button('Decrease: Octave'), app.choice('B')]) {
      await control.tap();
      const keys = await app.byId(/-lit$/).all();
      for (const part of [
        app.symbol,
        app.notes,
        app.button('Play'),
        app.page.getByTestId('bass-mark').first(),
        ...keys,
      ]) {
        await expect(part).toBeInViewport({ ratio: 0.9 });
      }
    }
  });
});

test('the keyboard scrolls back to a chord that was chosen on another tab', async ({ app }) => {
  await app.open({ pro: true });
  await app.typeSymbol('Dm7');
  await app.tab('Explorer');
  await app.choice('Rootless').tap();
  await app.button('Use D2 F3 A3 C4 E4').tap();
  await expect(app.heading('Builder')).toBeVisible();
  for (const note of [38, 64]) await expect(app.byId(`key-${note}-lit`)).toBeInViewport();
});

test('a drop spread shows its other inversions, and Use sets one', async ({ app }) => {
  await app.open({ pro: true });
  await app.typeSymbol('C7');
  await app.choice('Drop 2').tap();
  await app.tab('Explorer');
  await expect(app.rows).toContainText(['C7 ·', 'C7/E', 'C7/G', 'C7/B♭']);
  await app.button('Use E B♭ C G').tap();
  await expect(app.choice('1st')).toBeChecked();
  await expect.poll(app.litKeys).toEqual([52, 58, 60, 67]);
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP', language: 'ja' });

  test('the first launch is in Japanese', async ({ app }) => {
    await app.open();
    await expect(app.heading('コード')).toBeVisible();
  });
});

test('without sound, a banner says so and the visuals go on', async ({ app, page }) => {
  await page.route('**/*.wav', (route) => route.abort());
  await app.open();
  await app.button('Play').tap();
  await expect(app.text('Sound unavailable')).toBeVisible();
  await app.choice('E').tap();
  await expect.poll(app.litKeys).toEqual([64, 68, 71]);
});
