import { demand } from './checks.js';

const EXTENSION = '.mid';
const MAX_BYTES = 255;
const RESERVED_SIGNS = /[/\\:*?"<>|]/g;
const CONTROL_AND_BIDI = /[\x00-\x1f\x7f-\x9f\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
// Windows keeps these names for devices, whatever follows the first dot.
const DEVICE_NAME = /^(con|prn|aux|nul|com[0-9¹²³]|lpt[0-9¹²³])(?= *(\.|$))/i;

const trimEdges = (text) => text.replace(/^[.\s]+|[.\s]+$/g, '');
const utf8Length = (character) => encodeURIComponent(character).replace(/%../g, '_').length;

function shorten(text, maxBytes) {
  let bytes = 0;
  return [...text].filter((character) => (bytes += utf8Length(character)) <= maxBytes).join('');
}

/** A name that every file system takes, in any script. 'F#m: intro?' → 'F#m intro.mid' */
export function midiFileName(name) {
  demand(typeof name === 'string', 'name', 'text', name);
  const safe = [...name]
    .filter((character) => !LONE_SURROGATE.test(character))
    .join('')
    .replace(RESERVED_SIGNS, '')
    .replace(CONTROL_AND_BIDI, '')
    .normalize('NFC');
  const stem = trimEdges(safe).replace(DEVICE_NAME, '$1_');
  return (trimEdges(shorten(stem, MAX_BYTES - EXTENSION.length)) || 'progression') + EXTENSION;
}
