import { BACKEND_URL, startBackend } from './support/pro.js';
import { WEB_ORIGIN } from './support/site.js';
import { expect, test } from './support/test.js';
import { TOUR_SONGS, tourAsFree, tourAsPro } from './support/tour.js';

const OWN_FILE = /^\/(metadata\.json|favicon\.ico|_expo\/static\/[\w/.-]+|assets\/[\w/.@-]+)?$/;

/** Collects every request that is not a plain GET of one of the app's own files. */
function watchOutgoing(context, page) {
  const outgoing = [];
  context.on('request', (request) => {
    const { protocol, origin, pathname, search } = new URL(request.url());
    const isOwn =
      origin === WEB_ORIGIN && OWN_FILE.test(pathname + search) && request.method() === 'GET';
    if (!isOwn && protocol !== 'blob:')
      outgoing.push([request.method(), request.url(), request.postData()]);
  });
  page.on('websocket', (socket) => outgoing.push(['WebSocket', socket.url()]));
  return outgoing;
}

test("every screen but Upgrade requests only the app's own files", async ({
  app,
  page,
  context,
}) => {
  const outgoing = watchOutgoing(context, page);
  const visit = (name) => expect(outgoing, name).toEqual([]);
  await app.open({ songs: TOUR_SONGS });
  await tourAsFree(app, visit);
  await app.open({ pro: true });
  await tourAsPro(app, visit);
  expect(await context.cookies()).toEqual([]);
});

test('Upgrade asks the backend for the price, and sends it only the code', async ({
  app,
  page,
  context,
}) => {
  const { purchaseCode, stop } = await startBackend();
  try {
    const outgoing = watchOutgoing(context, page);
    await app.open();
    await app.tone('9').tap();
    await app.text('$4.99, once').waitFor();
    await app.field('Purchase code').fill(purchaseCode);
    await app.button('Restore').tap();
    await app.symbol.waitFor();
    expect(outgoing).toEqual([
      ['GET', `${BACKEND_URL}/pro/price`, null],
      ['POST', `${BACKEND_URL}/pro/verify`, JSON.stringify({ purchaseCode })],
    ]);
  } finally {
    await stop();
  }
});
