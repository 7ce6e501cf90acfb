import { expect, test } from './support/test.js';

/** Runs in the page. The labels whose text reaches past the key that they name. */
function spillingLabels() {
  return [...document.querySelectorAll('[data-testid^=label-]')]
    .filter((label) => {
      const note = label.dataset.testid.split('-')[1];
      const key = label
        .closest('[data-testid=keys]')
        .querySelector(`[data-testid=key-${note}-lit]`)
        .getBoundingClientRect();
      const text = document.createRange();
      text.selectNodeContents(label);
      const { left, right, top, bottom } = text.getBoundingClientRect();
      return left < key.left || right > key.right || top < key.top || bottom > key.bottom;
    })
    .map((label) => label.textContent);
}

for (const width of [320, 390, 1024]) {
  for (const [pro, symbols] of [
    [true, ['C13#11', 'D7b9b13', 'Ebm11', 'E13#9']],
    [false, ['Gbm', 'G#aug', 'Dbdim']],
  ]) {
    test(`no label spills over its key at ${width} wide, pro: ${pro}`, async ({ app, page }) => {
      await page.setViewportSize({ width, height: 568 });
      await app.open({ pro });
      for (const symbol of symbols) {
        const before = await app.symbol.textContent();
        await app.typeSymbol(symbol);
        await expect(app.symbol).not.toHaveText(before);
        await expect(app.byId(/-lit$/).first()).toBeInViewport();
        expect(await page.evaluate(spillingLabels)).toEqual([]);
      }
    });
  }
}

test('nor on the narrowest keys, black or white', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ pro: true });
  for (const symbol of ['D7b9b13', 'Db7b9b13', 'C13#11']) {
    await app.typeSymbol(symbol);
    await app.tab('Explorer');
    await app.choice('Two hands').tap();
    await expect.poll(async () => (await app.byId('keys').boundingBox()).width).toBe(36 * 14);
    expect(await page.evaluate(spillingLabels)).toEqual([]);
    await app.tab('Builder');
  }
});

test('the bass stays on the left in a right-to-left page', async ({ app, page }) => {
  await app.open();
  const places = () =>
    Promise.all(
      ['key-60-lit', 'label-60', 'label-67', 'key-67-lit'].map(async (id) =>
        Math.round((await page.getByTestId(id).first().boundingBox()).x)
      )
    );
  const before = await places();
  await page.evaluate(() => (document.dir = 'rtl'));
  expect(await places()).toEqual(before);
});
