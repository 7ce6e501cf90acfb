import { asStored, VERSION_1, VERSION_2 } from '../../testing/fixtures';
import {
  createDisk,
  lastToast,
  launchStores,
  relaunch,
  storedUnder,
  written,
} from '../../testing/launchStores';
import { chordSymbol, DEFAULT_CHORD, exploreVoicings, homeVoicing, parseChord } from '../engine';

test.each([VERSION_1.settings, VERSION_2.settings])(
  'a damaged lastChord in format $version costs no other setting, and is reported once',
  async ({ version, ...settings }) => {
    const disk = createDisk(
      asStored({ settings: { version, ...settings, lastChord: { root: 99 } } })
    );
    const app = await launchStores(disk);
    const expected = { ...settings, lastChord: DEFAULT_CHORD, lastVoicing: null, problem: null };
    expect(app.useSettingsStore.getState()).toMatchObject(expected);
    expect(lastToast(app)).toBe('settings.repaired');
    const next = await relaunch(disk);
    expect(next.useSettingsStore.getState()).toMatchObject(expected);
    expect(lastToast(next)).toBeUndefined();
  }
);

test.each([
  ['damaged', '{"version":1,"lang'],
  ['newer', '{"version":3,"language":"fr"}'],
])('%s settings are kept until the user replaces them', async (problem, text) => {
  const disk = createDisk({ settings: text });
  const app = await launchStores(disk);
  app.changeChord({ root: 4 });
  await written();
  expect([app.useSettingsStore.getState().problem, disk.records.get('settings')]).toEqual([
    problem,
    text,
  ]);
  app.replaceUnreadableSettings();
  app.changeSettings({ pianoVolume: 0.5 });
  await written();
  expect(storedUnder(disk, 'settings')).toMatchObject({ lastChord: { root: 4 }, pianoVolume: 0.5 });
});

describe('the Builder', () => {
  let disk;
  let app;
  beforeEach(async () => {
    disk = createDisk();
    app = await launchStores(disk);
  });
  const afterRestart = async (options) => {
    await written();
    return (await relaunch(disk, options)).currentChord();
  };

  test.each(['standard', 'shell', 'rootless', 'twoHand'])(
    'has the same %s voicing and octave after a restart',
    async (family) => {
      const row = exploreVoicings(parseChord('Dm7'), { family })[1];
      app.pickVoicing(row, family);
      expect(app.currentChord().voicing).toMatchObject({
        id: row.voicing.id,
        hands: row.voicing.hands,
      });
      app.shiftChord(1);
      const shown = app.currentChord();
      expect(shown).toMatchObject({
        chord: { octaveShift: 1 },
        voicing: { notes: row.voicing.notes.map((note) => note + 12) },
        family,
      });
      expect(await afterRestart()).toEqual(shown);
    }
  );

  test.each([
    [[38, 53, 57, 60, 64], 'A'],
    [[50, 60, 64, 65, 69], 'B'],
  ])('has the form and hands of rootless %j after a restart', async (notes, form) => {
    const rows = exploreVoicings(parseChord('Dm7'), { family: 'rootless' });
    const row = rows.find(({ voicing }) => `${voicing.notes}` === `${notes}`);
    app.pickVoicing(row, 'rootless');
    const hands = { left: notes.slice(0, 1), right: notes.slice(1) };
    expect(row.voicing).toMatchObject({ form, hands });
    expect((await afterRestart()).voicing).toMatchObject({ notes, form, hands });
  });

  test('has its own chord back after one is made for a progression', async () => {
    app.typeChord(parseChord('G7b9/B'));
    const endFirst = app.startNewChord();
    const endSecond = app.startNewChord();
    endFirst();
    app.changeChord({ quality: 'maj7' });
    expect(chordSymbol(app.currentChord().chord)).toBe('Cmaj7');
    endSecond();
    expect(chordSymbol(app.currentChord().chord)).toBe('G7(♭9)/B');
    expect(chordSymbol((await afterRestart()).chord)).toBe('G7(♭9)/B');
  });

  test('keeps notes that were set by hand, which need Pro', async () => {
    app.setNotes({ chord: DEFAULT_CHORD, notes: [37, 60, 96] });
    expect(await afterRestart()).toMatchObject({ voicing: { notes: [37, 60, 96] }, family: null });
    expect((await afterRestart({ pro: false })).voicing).toEqual(homeVoicing(DEFAULT_CHORD));
  });

  test.each([
    [2, true],
    [3, false],
  ])('shows Explorer row %i after a restart without Pro: %s', async (index, isPicked) => {
    app.pickVoicing(exploreVoicings(DEFAULT_CHORD)[index], 'standard');
    expect(await afterRestart({ pro: false })).toMatchObject({ isPicked });
  });

  test('respells a root that was typed with its own letter', () => {
    app.typeChord(parseChord('Cb7'));
    app.chooseDefaultSpelling('sharp');
    expect(chordSymbol(app.currentChord().chord)).toBe('B7');
  });

  test('remembers a Pro chord and its voicing through a change of spelling without Pro', () => {
    const [row] = exploreVoicings(parseChord('Ebm9'), { family: 'rootless' });
    app.pickVoicing(row, 'rootless');
    app.setPro(false);
    app.changeChord({ spelling: 'sharp' });
    app.changeChord({ quality: 'min' });
    expect(chordSymbol(app.currentChord().chord)).toBe('D♯m');
    app.setPro(true);
    const { chord, voicing } = app.currentChord();
    expect([chordSymbol(chord), voicing.notes]).toEqual(['D♯m9', row.voicing.notes]);
  });
});
