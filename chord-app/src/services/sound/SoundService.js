import { createSoundService } from './createSoundService';
import { openOutput } from './output';

const clock = {
  nowMs: () => performance.now(),
  after(delayMs, action) {
    const timer = setTimeout(action, delayMs);
    return () => clearTimeout(timer);
  },
};

export default createSoundService({ openOutput, clock });
