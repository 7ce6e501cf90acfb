// The browser's Back as a phone's. History holds an entry for each screen, sheet or dialog that is
// open, all at one address, so no link can name a screen and a reload needs nothing of the server.
// Entries outlive what the app closes by itself and are used again: going back in history is
// asynchronous, and would race with the next tap.

const overlays = [];
let screens = { depth: 0, goBack: null };
let position = history.state?.position ?? 0;

// Browsers skip entries that no tap led to, so each is pushed as its screen opens, and not on Back.
function reserveEntries() {
  while (position < screens.depth + overlays.length) {
    position += 1;
    history.pushState({ position }, '');
  }
}

const frontOverlay = () => overlays.findLast(({ isInFront }) => isInFront());

addEventListener('popstate', ({ state }) => {
  const from = position;
  position = state?.position ?? 0;
  if (position >= from) return;
  const overlay = frontOverlay();
  if (overlay) overlay.close();
  else if (screens.depth > 0) screens.goBack();
  else history.go(-position - 1);
});

// In the capture phase, since a focused field keeps its keys to itself.
addEventListener(
  'keydown',
  ({ key, isComposing, repeat }) => {
    if (key === 'Escape' && !isComposing && !repeat) frontOverlay()?.close();
  },
  true
);

/** Gives Back and Escape to `close`, whenever `isInFront`, until the returned function is called. */
export function onBackButton(close, isInFront = () => true) {
  const overlay = { close, isInFront };
  overlays.push(overlay);
  reserveEntries();
  return () => {
    overlays.splice(overlays.indexOf(overlay), 1);
    // A jump over several entries closes one thing, and the rest need theirs back.
    reserveEntries();
  };
}

/** Tells how many times `goBack` can be called before the first screen is reached. */
export function followScreens(depth, goBack) {
  screens = { depth, goBack };
  reserveEntries();
}
