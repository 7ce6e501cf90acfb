import { setTimeout as sleep } from 'node:timers/promises';

const MOVES = 15;

async function touchscreenOf(page) {
  const cdp = await page.context().newCDPSession(page);
  return {
    send: (type, touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints }),
    detach: () => cdp.detach(),
  };
}

/**
 * Drags from the middle of an element with a real touch. Over 300 `holdMs` is a long press. The
 * finger stays down until `beforeLifting()` is done.
 */
export async function touchDrag(locator, { dx = 0, dy = 0, holdMs = 0, beforeLifting }) {
  const page = locator.page();
  const box = await locator.boundingBox();
  const at = (share) => [
    { x: box.x + box.width / 2 + dx * share, y: box.y + box.height / 2 + dy * share },
  ];
  const { send, detach } = await touchscreenOf(page);
  await send('touchStart', at(0));
  await sleep(holdMs);
  for (let move = 1; move <= MOVES; move++) {
    await send('touchMove', at(move / MOVES));
    // Gaps over 40 ms read as no velocity.
    await sleep(12);
  }
  await beforeLifting?.();
  await send('touchEnd', []);
  await detach();
}

/** Puts a finger on each element in turn and keeps them all down. Answers with what lifts them. */
export async function touchAll(locators) {
  const page = locators[0].page();
  const boxes = await Promise.all(locators.map((locator) => locator.boundingBox()));
  const points = boxes.map(({ x, y, width, height }, id) => ({
    id,
    x: x + width / 2,
    y: y + height * 0.8,
  }));
  const { send, detach } = await touchscreenOf(page);
  for (const { id } of points) await send('touchStart', points.slice(0, id + 1));
  return () => send('touchEnd', []).then(detach);
}
