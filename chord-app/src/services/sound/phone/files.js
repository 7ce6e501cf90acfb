import { Directory, File, Paths } from 'expo-file-system';

import { encodeWav, toFrames } from '../mix/wav';

const FOLDER = 'sound';

/** Android can play a shorter clip in silence. */
export const MIN_CLIP_FRAMES = toFrames(1);

let clipCount = 0;

export function discard(entry) {
  if (entry.exists) entry.delete();
}

/** Deletes the clips that an earlier run of the app left behind. */
export const clearClips = () => discard(new Directory(Paths.cache, FOLDER));

/** Writes `{ pcm, startFrame }` pieces as one WAV. A player caches by URI, so no name is reused. */
export function writeClip(pieces, frameCount) {
  const file = new File(Paths.cache, FOLDER, `${++clipCount}.wav`);
  // The system may have emptied the cache, folder and all.
  file.create({ intermediates: true });
  try {
    file.write(encodeWav(pieces, Math.max(frameCount, MIN_CLIP_FRAMES)));
  } catch (error) {
    discard(file);
    throw error;
  }
  return file;
}
