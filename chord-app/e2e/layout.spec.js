// Every screen at three sizes in three languages. SCREENSHOTS=<folder> keeps a picture of each.
import { createRequire } from 'node:module';

import { layoutFaults } from './support/layoutFaults.js';
import { BACKEND_URL } from './support/pro.js';
import { expect, test } from './support/test.js';
import { TOUR_SONGS, tourAsFree, tourAsPro } from './support/tour.js';

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1024, height: 768 },
];
const CASES = [
  ...['en', 'de', 'ja'].flatMap((language) => SIZES.map((viewport) => ({ language, viewport }))),
  ...['es', 'fr', 'pt'].map((language) => ({ language, viewport: SIZES[0] })),
];

/** Runs in the page. Waits until no element has come, gone or moved for some frames. */
async function comeToRest() {
  const places = () =>
    JSON.stringify([...document.querySelectorAll('body *')].map((e) => e.getBoundingClientRect()));
  for (let still = 0, last; still < 4;) {
    await new Promise(requestAnimationFrame);
    const now = places();
    still = now === last ? still + 1 : 0;
    last = now;
  }
}

async function seriousAccessFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.addScriptTag({ path: AXE });
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

for (const { language, viewport } of CASES) {
  test.describe(`${language} at ${viewport.width}×${viewport.height}`, () => {
    test.use({ language, viewport });

    test('nothing is clipped, overlapping, too small or hidden from assistive tools', async ({
      app,
      page,
    }) => {
      test.slow();
      const faults = [];
      const visit = async (name) => {
        await page.evaluate(comeToRest);
        const folder = process.env.SCREENSHOTS;
        if (folder)
          await page.screenshot({ path: `${folder}/${language}-${viewport.width}-${name}.png` });
        const found = await page.evaluate(layoutFaults);
        if (language === 'en') found.push(...(await seriousAccessFaults(page)));
        faults.push(...found.map((fault) => `${name}: ${fault}`));
      };

      await page.route(`${BACKEND_URL}/**`, (route) => route.abort());
      await app.open({ settings: { language } });
      await app.tab('Progressions');
      await visit('list-empty');
      await app.open({ songs: TOUR_SONGS });
      await tourAsFree(app, visit);
      await app.button(app.words.designer.export).tap();
      await app.text(app.words.upgrade.notice.offline).waitFor();
      await visit('upgrade');
      await app.button(app.words.upgrade.demo.after).tap();
      await visit('upgrade-demo');
      await app.open({ pro: true });
      await tourAsPro(app, visit);
      expect(faults).toEqual([]);
    });
  });
}
