import { excerpt, loudnessDb } from '../../../e2e/support/hearing';
import { fakeAssets } from '../../../testing/fakes/expoAsset';
import { fakeAudio } from '../../../testing/fakes/expoAudio';
import { fakeDisk } from '../../../testing/fakes/expoFileSystem';
import { fakeScreen } from '../../../testing/fakes/expoKeepAwake';
import { fakeWebAudio } from '../../../testing/fakes/webAudio';
import {
  CHORDS,
  chordAt,
  expectToMatchExport,
  goToBackground,
  heard,
  launch,
  launchFully,
  onAvailability,
  onEnd,
  onPosition,
  peakOf,
  PHONE,
  play,
  SILENT_DB,
  songOf,
  sound,
  stepsShown,
  wait,
  WEB,
} from '../../../testing/soundRig';
import { STYLES } from '../../engine';

// Of all sets of ten keys, this one peaks highest when struck together.
const LOUD_CHORD = [47, 56, 62, 80, 83, 86, 88, 89, 93, 95];

describe.each([
  ['phone', PHONE],
  ['web', WEB],
])('%s', (_, twin) => {
  test('a tap that comes before the samples sounds once they are in', async () => {
    launch(twin);
    sound.playChord(CHORDS.Em);
    await wait(1);
    expect(chordAt(0)).toEqual(CHORDS.Em);
  });

  test('a song stopped before the samples are in ends once, unheard', async () => {
    launch(twin);
    play(songOf('C'));
    sound.stop();
    await wait(1);
    expect(loudnessDb(heard())).toBe(SILENT_DB);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('missing samples are reported, and a later tap tries again', async () => {
    fakeAssets.areMissing = true;
    launch(twin);
    play(songOf('C'));
    await wait(1);
    expect(onEnd).toHaveBeenCalledTimes(1);

    fakeAssets.areMissing = false;
    sound.playKey(69);
    await wait(1);
    expect(onAvailability.mock.calls).toEqual([[false], [true]]);
    expect(chordAt(0)).toEqual([69]);
  });

  describe('once loaded', () => {
    beforeEach(() => launchFully(twin));

    test('a chord replaces the last, while keys ring together', async () => {
      sound.playChord(CHORDS.C);
      await wait(0.5);
      sound.playChord(CHORDS.Dm);
      await wait(1);
      sound.stop();
      [61, 66, 70].forEach(sound.playKey);
      await wait(1);
      expect([0, 0.6, 1.6].map((sec) => chordAt(sec))).toEqual([CHORDS.C, CHORDS.Dm, [61, 66, 70]]);
    });

    test('a prepared chord is silent until played, and can be played again', async () => {
      sound.prepareChord(CHORDS.F);
      await wait(0.5);
      expect(loudnessDb(heard())).toBe(SILENT_DB);
      sound.playChord(CHORDS.F);
      await wait(5);
      sound.playChord(CHORDS.F);
      await wait(1);
      expect([chordAt(0), chordAt(5)]).toEqual([CHORDS.F, CHORDS.F]);
    });

    test.each(STYLES)('%s is heard as it is exported, around the loop too', async (style) => {
      const song = songOf('C Dm Em', { style, swing: 60, tempo: 133, loop: true }, 2.5);
      play(song);
      await wait(7);
      await expectToMatchExport(song, 2);
    });

    test('a long loop does not drift', async () => {
      const song = songOf('C Dm', { tempo: 173, loop: true }, 1.5);
      play(song);
      await wait(42);
      await expectToMatchExport(song, 40);
    });

    test('the playhead names each beat once, counts in once, and wraps', async () => {
      play(songOf('C Dm', { style: 'waltz', countIn: true, loop: true }));
      await wait(4.25);
      expect(onPosition.mock.calls.map(([{ stepId, beat }]) => `${stepId} ${beat}`)).toEqual([
        ...['null 0', 'null 1', 'null 2'],
        ...['C 0', 'C 1', 'Dm 2', 'Dm 0'],
        ...['C 0', 'C 1'],
      ]);
    });

    test('a chosen step is counted in up to its own beat, and the loop restarts at the first', async () => {
      play(songOf('C Dm', { countIn: true, loop: true }), 'Dm');
      await wait(3.75);
      expect(onPosition.mock.calls.map(([{ stepId, beat }]) => `${stepId} ${beat}`)).toEqual([
        ...['null 2', 'null 3', 'null 0', 'null 1'],
        ...['Dm 2', 'Dm 3', 'C 0', 'C 1'],
      ]);
      expect([chordAt(2), chordAt(3)]).toEqual([CHORDS.Dm, CHORDS.C]);
    });

    test.each([
      ['moved', 'Dm F C Em', 'Dm'],
      ['deleted', 'C Em F', 'Em'],
    ])('a chosen step that is %s in the count-in still sets the start', async (_, after, first) => {
      play(songOf('C Dm Em F', { countIn: true }), 'Dm');
      await wait(0.5);
      sound.update(songOf(after, { countIn: true }));
      await wait(2);
      expect(stepsShown()).toEqual([null, first]);
    });

    test('a rest keeps its time and the metronome', async () => {
      play(songOf('C rest Dm', { metronome: true }));
      await wait(3);
      expect(loudnessDb(excerpt(heard(), 1.1, 1.45))).toBe(SILENT_DB);
      expect(loudnessDb(excerpt(heard(), 1.45, 1.6))).toBeGreaterThan(-20);
      expect(chordAt(2.1)).toEqual(CHORDS.Dm);
    });

    test('a damped key falls silent, and the others ring on', async () => {
      [60, 65].forEach((note) => sound.playKey(note));
      await wait(0.2);
      sound.dampKey(60);
      await wait(1);
      expect(chordAt(0.4)).toEqual([65]);
    });

    test('the count-in clicks for a bar with an accent, though the metronome is off', async () => {
      play(songOf('C', { countIn: true }));
      await wait(3);
      const recording = heard();
      const [one, two, gap] = [0, 0.5, 0.75].map((sec) =>
        loudnessDb(excerpt(recording, sec, sec + 0.2))
      );
      expect([Math.round(one), Math.round(two), gap]).toEqual([-10, -14, SILENT_DB]);
      expect(chordAt(2)).toEqual(CHORDS.C);
    });

    test('each volume is heard during playback', async () => {
      play(songOf('C Dm Em', { metronome: true }));
      await wait(0.5);
      sound.setVolumes({ piano: 0, metronome: 0.5 });
      await wait(2);
      expect(loudnessDb(excerpt(heard(), 1.49, 1.6))).toBeCloseTo(-20.4, 0);
      expect(loudnessDb(excerpt(heard(), 1.6, 1.9))).toBe(SILENT_DB);
    });

    test('a metronome set to nothing never clicks', async () => {
      fakeWebAudio.tap();
      sound.setVolumes({ metronome: 0 });
      await wait(1);
      play(songOf('rest', { countIn: true, metronome: true }));
      await wait(3);
      expect(loudnessDb(heard())).toBe(SILENT_DB);
    });

    test.each([
      ['struck as a chord', () => sound.playChord(LOUD_CHORD)],
      ['struck as keys', () => LOUD_CHORD.forEach((note) => sound.playKey(note))],
      ...STYLES.map((style) => [
        `in ${style} with the click`,
        () => play({ ...songOf('C', { style, metronome: true }, 4), voicings: [LOUD_CHORD] }),
      ]),
    ])('ten loud notes do not clip, %s', async (_, begin) => {
      begin();
      await wait(2.5);
      expect(peakOf(heard())).toBeLessThan(0.999);
      expect(peakOf(heard())).toBeGreaterThan(0.3);
    });

    test('ten keys ring together', async () => {
      const notes = [60, 61, 62, 63, 64, 65, 66, 67, 68, 69];
      notes.forEach((note) => sound.playKey(note));
      await wait(1);
      expect(chordAt(0.12)).toEqual(notes);
    });

    test('the screen stays on while a song plays, and no longer', async () => {
      play(songOf('C'));
      play(songOf('C Dm'));
      await wait(1);
      expect(fakeScreen.isKeptOn()).toBe(true);
      await wait(2);
      expect(fakeScreen.isKeptOn()).toBe(false);
    });

    test('a song plays though the screen cannot be kept on', async () => {
      fakeScreen.refusesHold = true;
      play(songOf('C'));
      await wait(2);
      expect([chordAt(0), onAvailability.mock.calls]).toEqual([CHORDS.C, []]);
    });

    test('a song ends once, when its last step does', async () => {
      play(songOf('C Dm'));
      await wait(1.95);
      expect(onEnd).not.toHaveBeenCalled();
      await wait(0.3);
      expect(onEnd).toHaveBeenCalledTimes(1);
      sound.stop();
      expect(onEnd).toHaveBeenCalledTimes(1);
    });

    test.each([
      ['stop', () => sound.stop()],
      ['the background', goToBackground],
      ['deleting every step', () => sound.update(songOf(''))],
    ])('%s ends playback once and leaves silence and no timer', async (_, end) => {
      play(songOf('C Dm', { loop: true, metronome: true }));
      await wait(0.7);
      end();
      await wait(2);
      expect(loudnessDb(excerpt(heard(), -1.9))).toBe(SILENT_DB);
      expect(onEnd).toHaveBeenCalledTimes(1);
      expect(jest.getTimerCount()).toBe(0);
    });

    test.each([
      ['a new chord', 'C Dm Em', 'C Dm F', 'C Dm F'],
      ['a new order', 'C Dm Em F', 'Em Dm C', 'C Dm C'],
      ['an added step', 'C Dm', 'C Dm Em', 'C Dm Em'],
      ['deleting the sounding step', 'C Dm Em', 'C Em', 'C Dm Em'],
      ['deleting every step so far', 'C Dm Em', 'F', 'C Dm F'],
      ['deleting the rest', 'C Dm Em', 'C Dm', 'C Dm'],
    ])('%s is heard from the next step', async (_, before, after, played) => {
      play(songOf(before));
      await wait(1.5);
      sound.update(songOf(after));
      await wait(2.5);
      const ids = played.split(' ');
      expect(stepsShown()).toEqual(ids);
      expect([0, 1, 2].map((sec) => chordAt(sec))).toEqual(
        [0, 1, 2].map((at) => CHORDS[ids[at]] ?? [])
      );
      expect(onEnd).toHaveBeenCalledTimes(1);
    });

    test('a new tempo, style and loop apply from the next step', async () => {
      play(songOf('C Dm'));
      await wait(0.5);
      sound.update(songOf('C Dm', { tempo: 60, style: 'up', loop: true }));
      await wait(3.2);
      expect([0.5, 1, 3].map((sec) => chordAt(sec))).toEqual([CHORDS.C, [62], [60]]);
      expect(stepsShown()).toEqual(['C', 'Dm', 'C']);
    });

    test('an invalid song is reported and ended, not thrown', async () => {
      play(songOf('C', { tempo: 0 }));
      expect(onAvailability.mock.calls).toEqual([[false]]);
      expect(onEnd).toHaveBeenCalledTimes(1);
    });
  });
});

describe('Sound unavailable', () => {
  test.each([
    ['the audio mode is refused', PHONE, fakeAudio, 'refusesMode'],
    ['iOS cannot activate its session', PHONE, fakeAudio, 'refusesSession'],
    ['Android reports a player error', PHONE, fakeAudio, 'failsToDecode'],
    ['the disk is full', PHONE, fakeDisk, 'isFull'],
    ['there is no AudioContext', WEB, fakeWebAudio, 'isMissing'],
    ['the context will not resume', WEB, fakeWebAudio, 'refusesResume'],
  ])('shows when %s, and clears when sound works', async (_, twin, fake, fault) => {
    fake[fault] = true;
    launch(twin);
    play(songOf('C'));
    await wait(0.5);
    sound.playChord(CHORDS.C);
    await wait(0.5);
    expect(onAvailability.mock.calls).toEqual([[false]]);
    expect(onEnd).toHaveBeenCalledTimes(1);

    fake[fault] = false;
    sound.playChord(CHORDS.C);
    await wait(0.5);
    expect(onAvailability.mock.calls).toEqual([[false], [true]]);
  });
});

describe('on the web', () => {
  test('a tap anywhere unlocks the context, even while the samples load', () => {
    launch(WEB);
    fakeWebAudio.tap();
    expect(fakeWebAudio.context.state).toBe('running');
  });

  test('a loop holds only the next few seconds, and stop frees them', async () => {
    launch(WEB);
    play(songOf('C Dm', { loop: true, metronome: true }));
    await wait(60);
    expect(fakeWebAudio.context.connected.size).toBeLessThan(20);
    sound.stop();
    await wait(1);
    expect(fakeWebAudio.context.connected.size).toBe(2);
  });
});
