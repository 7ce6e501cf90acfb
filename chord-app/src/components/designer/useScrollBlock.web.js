import { useEffect } from 'react';

/** While a card is lifted, stops the browser from taking the touch to scroll, which ends the drag. */
export function useScrollBlock(viewRef, lifted) {
  useEffect(() => {
    const element = viewRef.current;
    const block = (event) => lifted.get() && event.cancelable && event.preventDefault();
    element.addEventListener('touchmove', block, { passive: false });
    return () => element.removeEventListener('touchmove', block);
  }, [viewRef, lifted]);
}
