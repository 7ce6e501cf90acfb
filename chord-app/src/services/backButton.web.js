/** A browser has no hardware back button, so Escape stands in for it. */
export function onBackButton(action) {
  const listener = ({ key }) => key === 'Escape' && action();
  document.addEventListener('keydown', listener);
  return () => document.removeEventListener('keydown', listener);
}
