import { TYPE } from '../constants/tokens';

const SMALLEST_FONT = 9;
const MARGIN = 1;

// The widest glyph of each kind in DejaVu Sans, as a share of the font's size.
const glyphWidth = (glyph) => (/[♭♯]/.test(glyph) ? 0.49 : /\d/.test(glyph) ? 0.64 : 0.78);

const lineWidth = (line) => [...line].reduce((sum, glyph) => sum + glyphWidth(glyph), 0);

/** A label's `lines` and `fontSize` on a key `width` points wide. ♭13 stacks as ♭ 13, or ♭ 1 3. */
export function fitLabel(label, width) {
  const layouts = [[label], label.match(/[♭♯]|[^♭♯]+/g), [...label]].map((lines) => ({
    lines,
    fontSize: Math.min(
      TYPE.caption,
      Math.floor((width - MARGIN) / Math.max(...lines.map(lineWidth)))
    ),
  }));
  return layouts.find(({ fontSize }) => fontSize >= SMALLEST_FONT) ?? layouts.at(-1);
}
