// On the web a control is the browser's own button. It must still behave as one of the app's.
import { expect, test } from './support/test.js';
import { touchDrag } from './support/touch.js';

test.beforeEach(({ app }) => app.open({ pro: true }));

test('a control dims while it is held, and acts when it is let go', async ({ app, page }) => {
  await app.choice('min').hover();
  await page.mouse.down();
  await expect(app.choice('min')).toHaveCSS('opacity', '0.7');
  await expect(app.symbol).toHaveText('C');
  await page.mouse.up();
  await expect(app.choice('min')).toHaveCSS('opacity', '1');
  await expect(app.symbol).toHaveText('Cm');
});

test('Space and Enter each work a control once', async ({ app }) => {
  await app.tone('9').press('Space');
  await expect(app.tone('9')).toBeChecked();
  await app.tone('9').press('Enter');
  await expect(app.tone('9')).not.toBeChecked();
});

test('a disabled control, a scroll and a finger that slides off do nothing', async ({ app }) => {
  await app.choice('3rd').tap({ force: true });
  await touchDrag(app.choice('dim'), { dx: 90 });
  await touchDrag(app.choice('aug'), { dy: -90 });
  await app.choice('D').tap();
  await expect(app.symbol).toHaveText('D');
  await expect(app.choice('Root', 'Inversion')).toBeChecked();
});
