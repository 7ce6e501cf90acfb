import { BLACK_KEY_SCALE, keyBox } from './keyLayout';

/**
 * An SVG path of some keys, on a keyboard from the white key `lowest` to the white key `highest`.
 * White keys are cut out round the black ones, so paths can be drawn in any order.
 */
export function keysPath(notes, { lowest, highest, keyWidth, keyHeight, radius }) {
  const at = (keys) => Math.round(keys * keyWidth * 100) / 100;
  const blackFoot = Math.round(keyHeight * BLACK_KEY_SCALE);
  const blackKey = (note) => {
    const box = note > lowest && note < highest && keyBox(note, lowest);
    return box.black ? box : null;
  };

  function outline(note) {
    const { black, left, width } = keyBox(note, lowest);
    const [from, to] = [at(left), at(left + width)];
    const [foot, round] = black ? [blackFoot, radius / 2] : [keyHeight, radius];
    const [before, after] = [blackKey(note - 1), blackKey(note + 1)];
    return [
      before ? `M${at(before.left + before.width)} 0V${blackFoot}H${from}` : `M${from} 0`,
      `V${foot - round}q0 ${round} ${round} ${round}H${to - round}q${round} 0 ${round} ${-round}`,
      after ? `V${blackFoot}H${at(after.left)}V0z` : 'V0z',
    ].join('');
  }

  return notes.map(outline).join('');
}
