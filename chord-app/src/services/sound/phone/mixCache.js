const MAX_BYTES = 8 * 2 ** 20;

/** Remembers the mixes used last, so that a loop or an edit mixes only what is new. */
export function createMixCache() {
  const mixes = new Map();
  let bytes = 0;

  return (key, makeMix) => {
    const pcm = mixes.get(key) ?? makeMix();
    if (!mixes.delete(key)) bytes += pcm.byteLength;
    mixes.set(key, pcm);
    for (const [oldKey, oldPcm] of mixes) {
      if (bytes <= MAX_BYTES) break;
      mixes.delete(oldKey);
      bytes -= oldPcm.byteLength;
    }
    return pcm;
  };
}
