// Seeded random taps on whatever is on screen, with reloads, language changes and loss of Pro.
import fc from 'fast-check';

import { PRESETS } from '../src/engine/index.js';
import {
  clearRecording,
  excerpt,
  loudnessDb,
  readRecording,
  recordAudio,
  waitForRecording,
} from './support/audio.js';
import { BACKEND_URL, ENTITLEMENT_KEY, proRecord } from './support/pro.js';
import { expect, test } from './support/test.js';
import { touchDrag } from './support/touch.js';

const MOVES = 220;
const SONGS = [
  { chart: 'Dm7 G7 | Cmaj7 | A7b9', loop: true },
  { chart: 'C Am N.C. F G', style: 'pop', voicing: PRESETS.leftHand },
];
const TEXTS = ['F#m7b5', 'C G | N.C. | Am F', '2,5', '20', 'nonsense', ''];

/** Runs in the page. The middle of one of the controls that a finger could reach, by `choice`. */
function pickTarget(choice) {
  const targets = [
    ...document.querySelectorAll(
      'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]'
    ),
  ]
    // A few unlit keys stand for the rest, which would take most of the taps.
    .filter(
      (element) => !/^key-\d+$/.test(element.dataset.testid) || /[05]$/.test(element.dataset.testid)
    )
    .map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { element, x: x + width / 2, y: y + height / 2 };
    })
    .filter(({ element, x, y }) => element.contains(document.elementFromPoint(x, y)));
  const { element, x, y } = targets[choice % targets.length];
  return { x, y, isField: element.matches('input, textarea') };
}

const savedSongs = (page) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('steps:'))
      .sort()
  );

// Seeds from this one on go back into the step sheet whenever they are in the Designer without it.
const SHEET_SEED = 4;

for (const seed of [1, 2, 3, 4, 5]) {
  test(`shaking with seed ${seed} breaks nothing`, async ({ app, page }) => {
    await recordAudio(page);
    await page.route(`${BACKEND_URL}/**`, (route) => route.abort());
    await app.open({ pro: true, songs: SONGS });
    await app.openSong();
    let savedWhenProEnded = null;

    async function relaunch(withPro, choice) {
      if (savedWhenProEnded) expect(await savedSongs(page)).toEqual(savedWhenProEnded);
      const saved = await savedSongs(page);
      await page.evaluate(
        ([key, record]) => localStorage.setItem(key, record),
        [ENTITLEMENT_KEY, withPro ? proRecord() : '']
      );
      await app.restart();
      savedWhenProEnded = withPro ? null : saved;
      await page.getByRole('tab').nth(3).tap();
      await page
        .getByRole('radiogroup')
        .first()
        .getByRole('radio')
        .nth(choice % 6)
        .tap();
      await page.getByRole('tab').nth(2).tap();
      await expect(app.byId('progression')).toHaveCount(saved.length);
      if (saved.length > 0) await app.byId('progression').first().getByRole('button').first().tap();
    }

    for (const [move, choice] of fc
      .sample(fc.noBias(fc.nat()), { seed, numRuns: MOVES })
      .entries()) {
      if (move % 40 === 39) await relaunch(move % 120 !== 79, choice);
      // A swipe brings up Undo, for the taps that follow to find.
      if (move % 40 === 3 && (await app.cards.count()) > 0)
        await touchDrag(app.cards.first(), { dy: -70 });
      const isOutside = seed >= SHEET_SEED && (await app.byId('step-sheet').count()) === 0;
      const card =
        isOutside && (await app.cards.count()) > 0 && (await app.cards.first().boundingBox());
      if (card) await page.touchscreen.tap(card.x + card.width / 2, card.y + card.height / 2);
      const { x, y, isField } = await page.evaluate(pickTarget, choice);
      await page.touchscreen.tap(x, y);
      if (isField) await page.keyboard.type(`${TEXTS[choice % TEXTS.length]}\n`);
      if (choice % 5 === 0)
        await page.mouse.move(200, 600).then(() => page.mouse.wheel(0, (choice % 700) - 250));
    }

    // Back out of everything. Only a chord that was just struck may still ring, and not for long.
    const appTabs = page.getByRole('tablist').and(page.locator(':not([role=dialog] *)'));
    for (let i = 0; i < 8 && !(await appTabs.isVisible()); i++) {
      await page.keyboard.press('Escape');
      await page.getByRole('button').first().tap();
    }
    await clearRecording(page);
    await waitForRecording(page, 5);
    expect(loudnessDb(excerpt(await readRecording(page), 4.5, 5))).toBeLessThan(-100);
  });
}
