/**
 * Props that make a control act as the finger lifts, as on a phone. A browser would first play out
 * a mouse's hover, focus and click, which takes as long as the redraw itself.
 */
export const pressOnRelease = (onPress) => ({
  onTouchEnd(event) {
    const { clientX, clientY } = event.nativeEvent.changedTouches[0];
    const isOver = event.currentTarget.contains(document.elementFromPoint(clientX, clientY));
    // A touch that has become a scroll can no longer be cancelled.
    if (!event.cancelable || !isOver) return;
    event.preventDefault();
    onPress(event);
  },
});
