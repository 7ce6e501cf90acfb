import { setTimeout as sleep } from 'node:timers/promises';

const MOVES = 15;

/** Drags from the middle of an element with a real touch. Over 300 `holdMs` is a long press. */
export async function touchDrag(locator, { dx = 0, dy = 0, holdMs = 0 }) {
  const page = locator.page();
  const box = await locator.boundingBox();
  const at = (share) => [
    { x: box.x + box.width / 2 + dx * share, y: box.y + box.height / 2 + dy * share },
  ];
  const cdp = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', at(0));
  await sleep(holdMs);
  for (let move = 1; move <= MOVES; move++) {
    await send('touchMove', at(move / MOVES));
    // Gaps over 40 ms read as no velocity.
    await sleep(12);
  }
  await send('touchEnd', []);
  await cdp.detach();
}
