import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holdCount = 0;

// A song can play without the hold, which a browser refuses on a low battery.
const warn = (error) => console.warn('The screen cannot be kept on', error);

/** Keeps the screen from locking, which would end playback. Answers with what lets it lock again. */
export function keepScreenOn() {
  // A hold can be let go only once it is granted, and by then the next may have been asked for.
  const tag = `playback ${++holdCount}`;
  const granted = activateKeepAwakeAsync(tag).then(() => true, warn);
  return () => granted.then((isHeld) => isHeld && deactivateKeepAwake(tag)).catch(warn);
}
