import { tapKey } from './support/keys.js';
import { expect, test } from './support/test.js';

const marked = (app) => app.rows.locator('[aria-current=true]');

test('the row in use is marked, and not the one that was last heard', async ({ app }) => {
  await app.open();
  await app.tab('Explorer');
  await app.rows.nth(1).getByRole('button').first().tap();
  await expect(marked(app)).toContainText('C4 E4 G4 C5');
  await app.button('Use C G E').tap();
  await app.tab('Explorer');
  await expect(marked(app)).toContainText(/C4\s+G4\s+E5In use/);
  await expect.poll(app.litKeys).toEqual([60, 67, 76]);
});

test('an arrow leads to the last family, and a restart shows the one in use', async ({ app }) => {
  await app.open({ pro: true });
  await app.typeSymbol('G7');
  await app.tab('Explorer');
  const last = app.choice('Compact');
  await expect(last).not.toBeInViewport();
  await expect(async () => {
    await app.button('More families').tap();
    await expect(last).toBeInViewport({ ratio: 0.95, timeout: 1500 });
  }).toPass();
  await last.tap();
  await app.rows.first().getByRole('button').last().tap();
  await app.restart();
  await app.tab('Explorer');
  await expect(last).toBeChecked();
  await expect(last).toBeInViewport({ ratio: 0.95 });
});

test('like rows show their octaves, and a rootless row sets its bass apart', async ({ app }) => {
  await app.open({ pro: true });
  await app.typeSymbol('Dm7');
  await app.tab('Explorer');
  await app.choice('Rootless').tap();
  await expect(app.rows).toContainText(['D3 | F3 A3 C4 E4', 'D2 | F3 A3 C4 E4']);
});

test('a key chooses the top note of the rows', async ({ app }) => {
  await app.open({ pro: true });
  await app.tab('Explorer');
  await app.toggle('Top note').tap();
  await app.choice('Solo').tap();
  await tapKey(app, 74);
  for (const row of [0, 1, 2]) await expect(app.rows.nth(row)).toContainText('–D5');
  await tapKey(app, 53);
  await expect(app.text('The top note must be G3 or higher')).toBeVisible();
  await app.toggle('Top note').tap();
  await expect(app.rows.first()).not.toContainText('–D5');
});
