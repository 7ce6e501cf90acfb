/** Every sample, mix and WAV file is 16-bit mono at this rate. */
export const SAMPLE_RATE = 32000;

const HEADER_BYTES = 44;

export const toFrames = (seconds) => Math.round(seconds * SAMPLE_RATE);

function header(frameCount) {
  const tag = (text) => [...text].map((letter) => letter.charCodeAt(0));
  const uint16 = (value) => [value & 0xff, (value >> 8) & 0xff];
  const uint32 = (value) => [...uint16(value), ...uint16(value >> 16)];
  return [
    [tag('RIFF'), uint32(HEADER_BYTES - 8 + frameCount * 2), tag('WAVE')],
    // Linear PCM, one channel, frames and bytes a second, bytes and bits a frame.
    [tag('fmt '), uint32(16), uint16(1), uint16(1), uint32(SAMPLE_RATE), uint32(SAMPLE_RATE * 2)],
    [uint16(2), uint16(16), tag('data'), uint32(frameCount * 2)],
  ].flat(2);
}

/** A WAV file of `frameCount` frames, silent but for the given `{ pcm, startFrame }` pieces. */
export function encodeWav(pieces, frameCount) {
  const bytes = new Uint8Array(HEADER_BYTES + frameCount * 2);
  bytes.set(header(frameCount));
  const frames = new Int16Array(bytes.buffer, HEADER_BYTES);
  pieces.forEach(({ pcm, startFrame }) =>
    frames.set(pcm.subarray(0, frameCount - startFrame), startFrame)
  );
  return bytes;
}

/** The frames of a whole WAV file in our one format; anything else throws. */
export function decodeWav(bytes) {
  const expected = header((bytes.length - HEADER_BYTES) / 2);
  if (!expected.every((byte, index) => byte === bytes[index])) {
    throw new Error(`Not a whole 16-bit mono WAV file at ${SAMPLE_RATE} Hz`);
  }
  return new Int16Array(bytes.slice(HEADER_BYTES).buffer);
}
