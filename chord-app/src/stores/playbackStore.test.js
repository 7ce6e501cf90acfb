import { SAVED_SONGS } from '../../testing/fixtures';
import { createDisk, launchStores } from '../../testing/launchStores';

const ID = 'cadence';

let app, speaker, ids;
beforeEach(async () => {
  app = { ...(await launchStores(createDisk(SAVED_SONGS))), ...require('./playbackStore') };
  speaker = require('../../testing/fakes/expoAudio').fakeAudio;
  const { steps } = await app.openProgression(ID);
  ids = steps.map((step) => step.id);
  ids.forEach((id) => app.changeStep(ID, id, { durationBeats: 4 }));
  app.changeProgression(ID, { tempo: 240, style: 'block', loop: false, countIn: false });
});

afterEach(() => app.stopSound());

const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const state = () => app.usePlaybackStore.getState();
const voiced = (index) => app.voicedSteps(app.recordOf(ID))[index];

test('nothing sounds in the count-in, and then the chosen step does', async () => {
  app.changeProgression(ID, { countIn: true });
  app.playProgression(ID, { fromStepId: ids[1] });
  await wait(0.5);
  expect(state()).toMatchObject({ playingId: ID, stepId: null, sounding: null });
  await wait(1);
  expect(state()).toMatchObject({ stepId: ids[1], sounding: voiced(1) });
});

test('a deleted step is what sounds until it has rung to its end', async () => {
  const first = voiced(0);
  app.playProgression(ID);
  await wait(0.3);
  app.deleteStep(ID, ids[0]);
  await wait(0.5);
  expect(state().sounding).toEqual(first);
  await wait(0.7);
  expect(state()).toMatchObject({ stepId: ids[1], sounding: voiced(0) });
});

test('rests keep their time with nothing sounding, and auditioning one does nothing', async () => {
  ids.forEach((id) => app.changeStep(ID, id, { chord: null, voicingNotes: null, topNote: null }));
  app.auditionStep(ID, ids[0]);
  await wait(0.5);
  expect(speaker.runs).toEqual([]);
  app.playProgression(ID);
  await wait(1.5);
  expect(state()).toMatchObject({ stepId: ids[1], sounding: null, soundAvailable: true });
});

test('an unsaved song takes over, plays once though it loops, and reports to its caller', async () => {
  app.playProgression(ID);
  const [onPosition, onEnd] = [jest.fn(), jest.fn()];
  const song = {
    progression: { tempo: 240, style: 'block', swing: 0, loop: true },
    steps: ['a', 'b'].map((id) => ({ id, durationBeats: 1 })),
    voicings: [[60], [62]],
  };
  app.playOnce(song, { onPosition, onEnd });
  await wait(2);
  expect(onPosition.mock.calls.map(([{ stepId }]) => stepId)).toEqual(['a', 'b']);
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(state()).toMatchObject({ playingId: null, stepId: null, sounding: null });
});
