import { excerpt, loudnessDb } from '../../../e2e/support/hearing';
import { fakeAudio } from '../../../testing/fakes/expoAudio';
import { fakeDisk } from '../../../testing/fakes/expoFileSystem';
import {
  CHORDS,
  chordAt,
  expectToMatchExport,
  heard,
  launch,
  launchFully,
  onAvailability,
  onEnd,
  PHONE,
  play,
  SILENT_DB,
  songOf,
  sound,
  stepsShown,
  wait,
  waitBusy,
} from '../../../testing/soundRig';
import { STYLES } from '../../engine';

const clipPaths = () => fakeDisk.pathsUnder('sound');

test.each([
  ['the same chord', CHORDS.Dm],
  ['another chord', CHORDS.Em],
])('%s sounds whole if it is tapped while one is being mixed ahead', async (_, notes) => {
  launch(PHONE);
  sound.prepareChord(CHORDS.Dm);
  await wait(0.15);
  sound.playChord(notes);
  await wait(2);
  expect([chordAt(0), chordAt(1), onAvailability.mock.calls]).toEqual([notes, notes, []]);
});

describe('once loaded', () => {
  beforeEach(() => launchFully(PHONE));

  test('seams are exact, though no two starts take as long', async () => {
    const song = songOf('C Dm', { loop: true });
    play(song);
    await wait(70.5);
    await expectToMatchExport(song, 35);
    expect(clipPaths().length).toBeLessThan(61 + 12);
  });

  test.each([0.3, 0.7, 0.9, 1.05, 1.15])('an edit %f s in never moves the beat', async (sec) => {
    const song = songOf('C Dm', { loop: true });
    play(song);
    await wait(sec);
    sound.update(songOf('C F', { loop: true }));
    await wait(0.05);
    sound.update(song);
    await wait(5.5);
    await expectToMatchExport(song, 2);
    expect(fakeAudio.startCount).toBe(1);
  });

  test('steps of an eighth at the fastest tempo are all heard, to the last', async () => {
    const song = songOf('C Dm Em', { tempo: 240 }, 0.5);
    play(song);
    await wait(1);
    await expectToMatchExport(song, 1);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('a loop turned on before a short last step joins it without a gap', async () => {
    play(songOf('C Dm Em', {}, 1.5));
    await wait(0.5);
    const looped = songOf('C Dm Em', { loop: true }, 1.5);
    sound.update(looped);
    await wait(5);
    await expectToMatchExport(looped, 2);
  });

  test('a loop goes on after the app was too busy to supply it', async () => {
    play(songOf('C Dm', { loop: true }));
    await wait(1);
    await waitBusy(15);
    await wait(3);
    expect(onEnd).not.toHaveBeenCalled();
    expect(loudnessDb(excerpt(heard(), -1))).toBeGreaterThan(-30);
  });

  test('a speaker that is slow to wake does not end the song', async () => {
    play(songOf('C Dm', { loop: true }));
    await wait(0.4);
    fakeAudio.stall(800);
    await wait(2);
    expect([stepsShown(), onEnd.mock.calls]).toEqual([['C', 'Dm'], []]);
  });

  test('no key or visible row is mixed or written when it is tapped', async () => {
    sound.prepareChords([CHORDS.Dm, CHORDS.Em]);
    await wait(1);
    const ready = clipPaths();
    [CHORDS.Dm, CHORDS.Em].forEach((notes) => sound.playChord(notes));
    for (let note = 36; note <= 96; note++) sound.playKey(note);
    expect(clipPaths()).toEqual(ready);
  });

  test('lit keys and the current chord start without loading, each time', async () => {
    sound.prepareKeys(CHORDS.F);
    sound.prepareChord(CHORDS.F);
    for (let turn = 0; turn < 8; turn++) {
      await wait(0.5);
      fakeAudio.runs.length = 0;
      if (turn % 4 === 0) sound.playChord(CHORDS.F);
      else CHORDS.F.forEach((note) => sound.playKey(note));
      expect(fakeAudio.runs).toHaveLength(turn % 4 === 0 ? 1 : 3);
    }
  });

  test('only the chords used last keep their files', async () => {
    for (let note = 40; note < 90; note++) sound.playChord([note, note + 4]);
    expect(clipPaths()).toHaveLength(61 + 32);
  });

  test('a backing track in another app plays on', async () => {
    sound.playKey(60);
    play(songOf('C'));
    await wait(1);
    expect(fakeAudio.isOtherAppPlaying).toBe(true);
  });

  test('unplugging headphones ends playback on iOS only', async () => {
    play(songOf('C Dm', { loop: true }));
    await wait(0.5);
    fakeAudio.unplugHeadphones();
    await wait(1);
    expect(onEnd).toHaveBeenCalledTimes(process.env.EXPO_OS === 'ios' ? 1 : 0);
  });

  test('a song whose files cannot be read ends, though iOS reports no error', async () => {
    fakeAudio.failsToDecode = true;
    play(songOf('C Dm', { loop: true }));
    await wait(4);
    expect([onEnd.mock.calls, onAvailability.mock.calls]).toEqual([[[]], [[false]]]);
  });

  test('an interruption ends playback, and the system cannot restart it', async () => {
    play(songOf('C Dm', { loop: true }));
    await wait(0.5);
    fakeAudio.suspend();
    await wait(1);
    expect(onEnd).toHaveBeenCalledTimes(1);
    fakeAudio.resume();
    await wait(1);
    expect(loudnessDb(excerpt(heard(), -1))).toBe(SILENT_DB);
    expect(fakeAudio.players.some((player) => player.playing)).toBe(false);
  });

  test('sound goes on after the system empties the cache', async () => {
    sound.playKey(60);
    await wait(5);
    fakeDisk.purgeCache();
    sound.playKey(62);
    await wait(1);
    expect(chordAt(5)).toEqual([62]);
  });

  test('500 plays and edits leak no player, file or timer', async () => {
    const actions = [
      () => play(songOf('C Dm Em', { loop: true, tempo: 240 })),
      (turn) => sound.update(songOf('F C', { loop: true, style: STYLES[turn % 3] })),
      (turn) => sound.playKey(36 + (turn % 61)),
      (turn) => sound.playChord(Object.values(CHORDS)[turn % 4]),
      (turn) => turn % 2 === 0 && sound.stop(),
    ];
    for (let turn = 0; turn < 500; turn++) {
      actions[turn % actions.length](turn);
      jest.advanceTimersByTime((turn * 37) % 400);
      fakeAudio.runs.length = 0;
    }
    sound.stop();
    await wait(2);

    expect(fakeAudio.players).toHaveLength(15);
    expect(fakeAudio.audiblePlayers()).toEqual([]);
    expect(fakeDisk.pathsUnder('sound').length).toBeLessThanOrEqual(61 + 4);
    expect(jest.getTimerCount()).toBe(0);
    expect(onEnd).toHaveBeenCalledTimes(100);
    expect(onAvailability).not.toHaveBeenCalled();
  });

  test('the longest song is written a few megabytes at a time', async () => {
    const song = songOf(Array(512).fill('C').join(' '), { tempo: 40, style: 'up' }, 16);
    play({ ...song, steps: song.steps.map((step, id) => ({ ...step, id })) });
    await wait(100);
    expect(stepsShown()).toEqual([0, 1, 2, 3, 4]);
    expect(Math.max(...fakeAudio.runs.map(({ pcm }) => pcm.byteLength))).toBeLessThan(4e6);
  });
});
