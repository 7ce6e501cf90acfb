/** Props for the keyboard's case: a piano's bass is on the left in every language. */
export const LEFT_TO_RIGHT = { dir: 'ltr' };

function pointOf({ currentTarget, clientX, clientY }) {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Props that report each pointer on a view to `{ land(id, point), lift(id, point), cancel(id) }`. */
export const useSurface = (fingers) => ({
  onPointerDown: (event) => event.button === 0 && fingers.land(event.pointerId, pointOf(event)),
  onPointerUp: (event) => fingers.lift(event.pointerId, pointOf(event)),
  // A mouse may be let go anywhere.
  onPointerLeave: (event) => fingers.lift(event.pointerId, null),
  onPointerCancel: (event) => fingers.cancel(event.pointerId),
  onContextMenu: (event) => event.preventDefault(),
  // One finger may scroll the keys. Several are a chord, and never a pinch.
  style: { touchAction: 'pan-x', userSelect: 'none' },
});

const BARE = { padding: 0, border: 0, background: 'none', cursor: 'pointer' };

/** One key as a screen reader or the Tab key meets it. Their clicks are the ones with no count. */
export function KeyTarget({ note, spoken, testID, place, onActivate }) {
  return (
    <button
      aria-label={spoken}
      data-testid={testID}
      onClick={({ detail }) => detail === 0 && onActivate(note)}
      style={{ ...place, ...BARE }}
    />
  );
}
