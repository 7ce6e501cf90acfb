import { useEffect, useRef, useState } from 'react';

import { keyWidthFor, rangeOf, scrollToShow } from '../../utils/keyLayout';
import { useScreenShape } from '../../utils/useScreenShape';
import { useStableCallback } from '../../utils/useStableCallback';

/**
 * Sizes the keys to show all of `range`, or of the voicing, and keeps the voicing in view.
 * `scrollProps` are for the ScrollView, and `scrolledBy()` is how far it is scrolled now.
 */
export function useKeyScroll(voicing, range) {
  const [viewWidth, setViewWidth] = useState(useScreenShape().width);
  const own = rangeOf([voicing]);
  const keyWidth = keyWidthFor(range ?? own, viewWidth);
  const scroller = useRef(null);
  const scrollX = useRef(null);

  const showVoicing = useStableCallback(() => {
    // A rest, or taking away the last note, leaves the keys where they are.
    if (!voicing && scrollX.current !== null) return;
    const x = scrollToShow([range ?? own, own], { keyWidth, viewWidth, scrollX: scrollX.current });
    if (x === scrollX.current) return;
    scrollX.current = x;
    scroller.current.scrollTo({ x, animated: false });
  });
  const notes = voicing?.notes.join();
  useEffect(showVoicing, [showVoicing, notes]);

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
