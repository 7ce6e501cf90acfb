import { useEffect } from 'react';

const SLOP = 8;

/** Keeps a touch from the slider inside a view until it moves sideways, and for good if it scrolls. */
export function useSlideGuard(viewRef) {
  useEffect(() => {
    let start;
    let intent;
    const listeners = {
      touchstart({ touches }) {
        [start, intent] = [touches[0], null];
      },
      touchmove(event) {
        const { clientX, clientY } = event.touches[0];
        const [dx, dy] = [clientX - start.clientX, clientY - start.clientY].map(Math.abs);
        if (Math.max(dx, dy) > SLOP) intent ??= dx > dy ? 'slide' : 'scroll';
        if (intent !== 'slide') event.stopPropagation();
      },
      // The slider would jump to where the finger lifts.
      touchend(event) {
        if (intent !== 'scroll') return;
        event.stopPropagation();
        const changedTouches = [...event.changedTouches];
        event.target.dispatchEvent(
          new TouchEvent('touchcancel', { bubbles: true, changedTouches })
        );
      },
    };
    const mounted = new AbortController();
    for (const [type, listener] of Object.entries(listeners))
      viewRef.current.addEventListener(type, listener, { passive: true, signal: mounted.signal });
    return () => mounted.abort();
  }, [viewRef]);
}
