// Soft hyphens, joiners, bidi marks and variation selectors.
const INVISIBLE =
  /[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;
// These come before the folding, which would turn Dº into Do.
const RINGS = /[º˚ᵒ○]/g;
const DASHES = /[\u2010-\u2015−]/g;

/** Folds full-width and superscript characters, and drops the invisible ones that pasting brings. */
export const plainText = (text) =>
  text
    .replace(INVISIBLE, '')
    .replace(RINGS, '°')
    .normalize('NFKC')
    .replace(DASHES, '-')
    .replace(/♭/g, 'b')
    .replace(/♯/g, '#');
