// Launch runs little, so these check what it leaves for later.
import { driveApp } from './support/app.js';
import { expect, test } from './support/test.js';

const OTHER_LANGUAGES = {
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  ja: '日本語',
};
const PRO_IN_FRENCH = { pro: true, settings: { language: 'fr' } };

test('once the app is open, every screen and language works offline', async ({ app, page }) => {
  const designerCode = page.waitForResponse(/DesignerScreen/);
  await app.open({ pro: true, songs: [{ chart: 'Dm7 G7' }] });
  await (await designerCode).finished();
  await page.context().setOffline(true);

  await app.tab('Explorer');
  await expect(app.rows.first()).toBeVisible();
  await app.openSong();
  await app.editCard(0);
  await app.button(app.words.common.done).tap();
  await app.button('Back').tap();
  await app.tab('Settings');
  await app.button('Privacy').tap();
  await app.button('Back').tap();
  for (const [code, name] of Object.entries(OTHER_LANGUAGES)) {
    await app.choice(name).tap();
    await expect(app.heading(driveApp(page, code).words.tabs.Settings)).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', code);
  }
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-AT', language: 'de' });

  /** Notes, from the very start of a launch, each tab bar and whether a lock was ever drawn. */
  const watchLaunch = (page) =>
    page.addInitScript(() => {
      window.seen = { bars: [], lock: false };
      new MutationObserver(() => {
        const bar = document.querySelector('[role=tablist]')?.textContent;
        if (bar && !window.seen.bars.includes(bar)) window.seen.bars.push(bar);
        window.seen.lock ||= document.querySelector('[data-testid=lock]') !== null;
      }).observe(document, { subtree: true, childList: true, characterData: true });
    });

  for (const [who, stored, language, lock] of [
    ['a new user only ever sees German, and locks', {}, 'de', true],
    ['a Pro user only ever sees their own language, and no lock', PRO_IN_FRENCH, 'fr', false],
  ]) {
    test(who, async ({ app, page }) => {
      await watchLaunch(page);
      await app.open(stored);
      const { Builder, Explorer, Progressions, Settings } = driveApp(page, language).words.tabs;
      const bars = [Builder + Explorer + Progressions + Settings];
      expect(await page.evaluate(() => window.seen)).toEqual({ bars, lock });
      await expect(page.locator('html')).toHaveAttribute('lang', language);
    });
  }
});
