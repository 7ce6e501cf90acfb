import { useEffect, useRef, useState } from 'react';

import { keyWidthFor, rangeOf, scrollToShow } from '../../utils/keyLayout';
import { useScreenShape } from '../../utils/useScreenShape';
import { useStableCallback } from '../../utils/useStableCallback';

const NARROWEST_TO_TAP = 22;

/**
 * Sizes the keys to show all of `range`, or of the voicing, and keeps the voicing in view.
 * `scrollProps` are for the ScrollView, and `scrolledBy()` is how far it is scrolled now.
 */
export function useKeyScroll({ voicing, range, steady, markedNote }) {
  const [viewWidth, setViewWidth] = useState(useScreenShape().width);
  const own = rangeOf([voicing]);
  const keyWidth = Math.max(keyWidthFor(range ?? own, viewWidth), steady ? NARROWEST_TO_TAP : 0);
  const scroller = useRef(null);
  const scrollX = useRef(null);

  const showVoicing = useStableCallback(() => {
    const isPlaced = scrollX.current !== null;
    // A rest, or taking away the last note, leaves the keys where they are.
    if (isPlaced && (steady ? !markedNote : !voicing)) return;
    const ranges = isPlaced && steady ? [[markedNote, markedNote]] : [range ?? own, own];
    const x = scrollToShow(ranges, { keyWidth, viewWidth, scrollX: scrollX.current });
    if (x === scrollX.current) return;
    scrollX.current = x;
    scroller.current.scrollTo({ x, animated: false });
  });
  const shown = steady ? markedNote : voicing?.notes.join();
  useEffect(showVoicing, [showVoicing, shown]);

  // New sizes, or coming back into view, leave the last scroll position meaningless.
  const recentre = () => {
    scrollX.current = null;
    showVoicing();
  };

  const scrollProps = {
    ref: scroller,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      scrollX.current = nativeEvent.contentOffset.x;
    },
    onContentSizeChange: recentre,
    onLayout({ nativeEvent: { layout } }) {
      if (layout.width === 0) return;
      setViewWidth(layout.width);
      recentre();
    },
  };
  return { keyWidth, scrollProps, scrolledBy: () => scrollX.current ?? 0 };
}
