/** Runs in the page. Lists what on screen is too small to tap, cut off, or over another control. */
export function layoutFaults() {
  const CONTROLS =
    'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden=true], [data-testid^=key-]') &&
        element.getBoundingClientRect().width > 0
    );
  const nameOf = (element) =>
    element.ariaLabel || element.textContent || element.outerHTML.slice(0, 80);
  const scrollerOf = (element) => {
    const parent = element.parentElement;
    return (
      parent &&
      (/auto|scroll/.test(getComputedStyle(parent).overflow) ? parent : scrollerOf(parent))
    );
  };
  const scrollsSideways = (element) => {
    const scroller = scrollerOf(element);
    return scroller && /auto|scroll/.test(getComputedStyle(scroller).overflowX);
  };
  const faults = [];

  const controls = shown(CONTROLS);
  for (const control of controls) {
    const box = control.getBoundingClientRect();
    if (Math.min(box.width, box.height) < 43.5) faults.push(`small: ${nameOf(control)}`);
    for (const other of controls.slice(controls.indexOf(control) + 1)) {
      const rival = other.getBoundingClientRect();
      const across = Math.min(box.right, rival.right) - Math.max(box.left, rival.left);
      const down = Math.min(box.bottom, rival.bottom) - Math.max(box.top, rival.top);
      const sameLayer =
        scrollerOf(control) === scrollerOf(other) &&
        !other.closest('[role=status], [role=dialog]') ===
          !control.closest('[role=status], [role=dialog]');
      if (sameLayer && across > 1 && down > 1)
        faults.push(`overlap: ${nameOf(control)} / ${nameOf(other)}`);
    }
  }

  for (const text of shown('[dir=auto]')) {
    const box = text.getBoundingClientRect();
    const frame = text.closest(CONTROLS)?.getBoundingClientRect() ?? box;
    const spills =
      box.right > frame.right + 1 || box.left < frame.left - 1 || box.bottom > frame.bottom + 1;
    const offScreen = !scrollsSideways(text) && (box.left < -1 || box.right > innerWidth + 1);
    if (spills || offScreen || text.scrollWidth > text.clientWidth + 1)
      faults.push(`clipped: ${nameOf(text)}`);
    const lines = box.height / parseFloat(getComputedStyle(text).lineHeight);
    const isOneWord = /^[\p{Script=Latin}]+$/u.test(text.textContent);
    if (isOneWord && lines > 1.9) faults.push(`broken word: ${nameOf(text)}`);
  }
  return faults;
}
