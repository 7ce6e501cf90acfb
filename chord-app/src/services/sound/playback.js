import { keepScreenOn } from './screenLock';
import { createTransport } from './transport';

/** One song from Play to its end. It may be edited or ended before there is an output to begin on. */
export function createPlayback(firstSong, { fromStepId, onPosition = () => {}, onEnd }) {
  const letScreenLock = keepScreenOn();
  let song = firstSong;
  let transport = null;

  return {
    begin({ track, clock, onFinish }) {
      transport = createTransport({ song, fromStepId, track, clock, onPosition, onFinish });
      transport.start();
    },

    update(editedSong) {
      song = editedSong;
      transport?.update(song);
    },

    remix: () => transport?.remix(),

    end() {
      letScreenLock();
      try {
        transport?.stop();
      } finally {
        onEnd?.();
      }
    },
  };
}
