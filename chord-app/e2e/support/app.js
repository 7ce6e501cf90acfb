import { readFileSync } from 'node:fs';

import { ENTITLEMENT_KEY, proRecord } from './pro.js';
import { progressionRecords, settingsRecord } from './records.js';

const wordsOf = (language) =>
  JSON.parse(readFileSync(new URL(`../../src/locales/${language}.json`, import.meta.url), 'utf8'));

/** The app in a page, as a user finds things in it. Names match with or without their lock. */
export function driveApp(page, language = 'en') {
  const words = wordsOf(language);
  const find = (role, name, within = page) => {
    const locked = words.common.locked.replace('{{label}}', name);
    const exactly = (text) => within.getByRole(role, { name: text, exact: true });
    return exactly(name).or(exactly(locked));
  };
  const onScreen = (locator) =>
    locator.filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)'));
  const byId = (id) => onScreen(page.getByTestId(id));

  const app = {
    page,
    words,
    byId,
    button: (name) => find('button', name),
    toggle: (name) => find('switch', name),
    tone: (name) => find('checkbox', name),
    choice: (name, group) => find('radio', name, group && find('radiogroup', group)),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    heading: (name) => find('heading', name),
    text: (text) => onScreen(page.getByText(text, { exact: true })),
    symbol: byId('symbol'),
    notes: byId('notes'),
    rows: byId('voicing'),
    cards: byId(/^card(-playing)?$/),
    voices: byId('voices'),
    cardSymbols: byId('card-symbol'),

    /** Makes an install that has Pro, `settings`, `songs` or raw `storage`. */
    async install({ pro, settings, songs, storage } = {}) {
      const entries = {
        ...(pro && { [ENTITLEMENT_KEY]: proRecord() }),
        ...(settings && settingsRecord(settings)),
        ...(songs && progressionRecords(songs)),
        ...storage,
      };
      await page.goto('/metadata.json');
      await page.evaluate((all) => Object.assign(localStorage, all) && null, entries);
    },

    async open(stored) {
      await app.install(stored);
      await app.restart();
    },

    async restart() {
      await page.goto('/');
      await app.symbol.waitFor();
    },

    tab: (name) => page.getByRole('tab', { name: words.tabs[name] }).tap(),

    async typeSymbol(symbol) {
      await app.field(words.builder.typeChord).fill(symbol);
      await page.keyboard.press('Enter');
    },

    async typeChart(chart) {
      const field = app.field(words.chart.label);
      await field.or(app.button(words.chart.label)).first().waitFor();
      if (!(await field.isVisible())) await app.button(words.chart.label).tap();
      await field.fill(chart);
      await app.button(words.common.add).tap();
    },

    async openSong(name = 'Song 1') {
      await app.tab('Progressions');
      await app.text(name).tap();
      await app.button(words.designer.export).waitFor();
    },

    /** Opens a card's sheet, and waits until it has slid into place. */
    async editCard(index) {
      await app.cards.nth(index).tap();
      await app.button(words.common.done).tap({ trial: true });
    },

    unfold: (label) =>
      page.getByRole('button', { name: new RegExp(`^${label}`), expanded: false }).tap(),

    litKeys: () =>
      byId(/^key-\d+-lit$/).evaluateAll((keys) =>
        keys.map((key) => Number(key.dataset.testid.split('-')[1]))
      ),

    async exportMidi() {
      const downloading = page.waitForEvent('download');
      await app.button(words.designer.export).tap();
      const download = await downloading;
      return { fileName: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
    },
  };
  return app;
}
