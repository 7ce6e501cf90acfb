// The release build against the real backend, which runs over fake stores.
import {
  clearRecording,
  excerpt,
  loudnessDb,
  readRecording,
  recordAudio,
  soundingNotes,
  waitForRecording,
} from './support/audio.js';
import { BACKEND_URL, ENTITLEMENT_KEY, proRecord, startBackend } from './support/pro.js';
import { expect, test } from './support/test.js';

let backend;
test.beforeEach(async () => (backend = await startBackend()));
test.afterEach(() => backend?.stop());

async function restore(app, code) {
  await app.field('Purchase code').fill(code);
  await app.button('Restore').tap();
}

test('a code restores Pro, which then lasts with the backend down', async ({ app, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  await app.tone('9').tap();
  await expect(app.text('$4.99, once')).toBeVisible();
  await restore(app, 'ABCD-1234');
  await expect(app.text('Code not recognised')).toBeVisible();
  await restore(app, `  ${backend.purchaseCode} \n`);
  await expect(app.text('Pro is active')).toBeVisible();
  await expect(app.symbol).toHaveText('C');

  const { purchaseCode } = backend;
  await backend.stop();
  backend = null;
  await app.restart();
  await app.tone('9').tap();
  await expect(app.symbol).toHaveText('Cadd9');
  await app.tab('Settings');
  await app.button('Copy purchase code').tap();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(purchaseCode);
});

test('the web says where to buy, and takes no TEST code', async ({ app }) => {
  await app.open();
  await app.tone('9').tap();
  await app.button('Buy').tap();
  await expect(app.text(app.words.upgrade.notice.buyOnPhone)).toBeVisible();
  await restore(app, 'TEST-1234');
  await expect(app.text('Code not recognised')).toBeVisible();
});

test('a backend that never answers shows a spinner, and then gives up', async ({ app, page }) => {
  await app.open();
  await page.route(`${BACKEND_URL}/pro/verify`, () => {});
  await app.tone('9').tap();
  await expect(app.text('$4.99, once')).toBeVisible();
  await restore(app, backend.purchaseCode);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(app.text('Connection needed to purchase')).toBeVisible({ timeout: 20000 });
  await expect(app.field('Purchase code')).toHaveValue(backend.purchaseCode);
});

test('a refund leaves progressions playable, and read-only', async ({ app }) => {
  await app.open({ songs: [{ chart: 'Dm7 G7' }] });
  await app.tone('9').tap();
  await restore(app, backend.purchaseCode);
  await app.tab('Settings');
  backend.refund();
  await app.page.getByRole('button', { name: /^Status/ }).tap();
  await expect(app.text(app.words.upgrade.notice.refunded)).toBeVisible();
  await app.button('Close').tap();

  await app.openSong();
  await expect(app.text(app.words.progressions.readOnly)).toBeVisible();
  await app.button('Play progression').tap();
  await expect(app.byId('card-playing')).toContainText('G7');
});

test('a damaged entitlement counts as free, and its notice leads to Restore', async ({ app }) => {
  const edited = { ...JSON.parse(proRecord()), purchaseCode: backend.purchaseCode };
  const notice = app.text(app.words.upgrade.notice.damaged);
  await app.open({ storage: { [ENTITLEMENT_KEY]: JSON.stringify(edited) } });
  await app.tab('Settings');
  await expect(app.text('Free')).toBeVisible();
  await expect(notice).toBeVisible();
  await app.button('Restore').tap();
  await expect(app.field('Purchase code')).toHaveValue(backend.purchaseCode);
  await app.button('Restore').tap();
  await expect(app.button('Copy purchase code')).toBeVisible();
  await app.restart();
  await expect(notice).toBeHidden();
});

test("a pending payment, the store's trouble and a 429 each say so", async ({ app, request }) => {
  const { codePending, storeError, tooMany } = app.words.upgrade.notice;
  await app.open();
  await app.tone('9').tap();
  await restore(app, backend.google.sell({ purchaseState: 2 }).code);
  await expect(app.text(codePending)).toBeVisible();
  backend.google.fault = (context) => context.html('<h1>Not found</h1>', 404);
  await restore(app, backend.purchaseCode);
  await expect(app.text(storeError)).toBeVisible();
  for (let count = 0; count < 30; count += 1) await request.get(`${BACKEND_URL}/pro/price`);
  await restore(app, backend.purchaseCode);
  await expect(app.text(tooMany)).toBeVisible();
});

test('the price arrives when the connection does', async ({ app, context }) => {
  await app.open();
  await context.setOffline(true);
  await app.tone('9').tap();
  await expect(app.text('Connection needed to purchase')).toBeVisible();
  await context.setOffline(false);
  await expect(app.text('$4.99, once')).toBeVisible();
  await expect(app.text('Connection needed to purchase')).toBeHidden();
});

test('Pro restored into full storage is saved by Try again', async ({ app, page }) => {
  const notice = app.text(app.words.upgrade.notice.notSaved);
  await app.open();
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        // The next, smaller piece may fit.
      }
    }
  });
  await app.tone('9').tap();
  await restore(app, backend.purchaseCode);
  await expect(app.symbol).toBeVisible();
  await expect(notice).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.button('Try again').first().tap();
  await expect(notice).toBeHidden();
  await app.restart();
  await app.tone('9').tap();
  await expect(app.symbol).toHaveText('Cadd9');
});

test('a free user hears voice-leading before and after, until leaving', async ({ app, page }) => {
  await recordAudio(page);
  await app.open();
  await app.tone('9').tap();
  // The second chord, A7, lies a fifth under Em7 until it is led.
  for (const [take, heard] of [
    ['Before', [57, 61]],
    ['After', []],
  ]) {
    await app.button(take).tap();
    await clearRecording(page);
    await expect(app.byId('demo-sounding')).toHaveText('A7');
    await clearRecording(page);
    await waitForRecording(page, 0.4);
    const sound = excerpt(await readRecording(page), 0.1, 0.4);
    expect(soundingNotes(sound, [57, 61, 64])).toEqual([...heard, 64]);
  }
  await app.button('Close').tap();
  await expect(app.symbol).toBeVisible();
  await clearRecording(page);
  await waitForRecording(page, 1);
  expect(loudnessDb(excerpt(await readRecording(page), 0.5, 1))).toBeLessThan(-100);
});
