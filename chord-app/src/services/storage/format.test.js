import fc from 'fast-check';

import { seeded } from '../../../testing/engine/arbitraries';
import {
  asStored,
  BACKUP_2,
  pathsIn,
  SAVED_SONGS,
  VERSION_1,
  VERSION_2,
  withValueAt,
} from '../../../testing/fixtures';
import {
  createDisk,
  everything,
  launchStores,
  listOf,
  migrated,
  relaunch,
  storedUnder,
  written,
} from '../../../testing/launchStores';
import { DEFAULT_VOICING, exploreVoicings, leadVoices, midiFile, parseChord } from '../../engine';

const IDS = ['cadence', 'waltz'];
const unplaced = ({ progressionId, position, ledNotes, ...step }) => step;
const versionsOn = (disk) => IDS.map((id) => storedUnder(disk, `steps:${id}`).version);

async function expectFormat1Whole(app) {
  expect(app.allSummaries()).toMatchObject(VERSION_1.progressions.progressions);
  for (const id of IDS) {
    const { progression, steps } = VERSION_1[`steps:${id}`];
    const voicing = { ...DEFAULT_VOICING, ...progression.voicing };
    expect(await app.openProgression(id)).toEqual({
      progression: { ...progression, voicing, bassTrack: false },
      steps: steps.map((step) => ({ ...unplaced(step), voicingFamily: null })),
      voicings: leadVoices(steps, { ...voicing, loop: progression.loop, reach: 'tenth' }),
      reach: 'tenth',
    });
  }
}

describe('format 1', () => {
  test('opens whole, and the spec’s own leading gives the notes that it gave', async () => {
    const app = await launchStores(createDisk(asStored(VERSION_1)));
    const { version, ...settings } = VERSION_1.settings;
    expect(app.useSettingsStore.getState()).toMatchObject({ ...settings, problem: null });
    await expectFormat1Whole(app);
    expect(app.recordOf('cadence').voicings).toEqual([
      [62, 65, 69, 72],
      [55, 62, 65, 67, 71],
      [60, 64, 67, 71],
    ]);
  });

  test('is migrated after launch, unopened and without Pro', async () => {
    const disk = createDisk(asStored(VERSION_1));
    await launchStores(disk, { pro: false });
    await migrated();
    expect(versionsOn(disk)).toEqual([2, 2]);
    await expectFormat1Whole(await relaunch(disk));
  });

  // The list is written at launch, and again after each progression.
  describe.each([0, 1, 2, 3, 4])('at write %i of the migration', (n) => {
    test.each([
      ['a kill', (count) => count >= n && new Promise(() => {})],
      ['a failure', (count) => count === n && Promise.reject(new Error('disk is full'))],
    ])('%s loses nothing, and the next launch finishes it', async (_, fault) => {
      const disk = createDisk(asStored(VERSION_1));
      let count = 0;
      disk.beforeWrite = () => fault(count++);
      launchStores(disk);
      await migrated();
      expect(count).toBeGreaterThan(n);
      const next = createDisk(Object.fromEntries(disk.records));
      const app = await launchStores(next);
      await migrated();
      expect(versionsOn(next)).toEqual([2, 2]);
      await expectFormat1Whole(app);
    });
  });

  test('opens whole, with no alarm, where there is no room to migrate it', async () => {
    const disk = createDisk(asStored(VERSION_1));
    disk.fill();
    const app = await launchStores(disk);
    await migrated();
    await expectFormat1Whole(app);
    expect([versionsOn(disk), app.useSaveStore.getState().failed]).toEqual([[1, 1], false]);
  });

  test('an edit during the migration is not written over', async () => {
    const disk = createDisk(SAVED_SONGS);
    const app = await launchStores(disk);
    disk.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 70));
    await jest.advanceTimersByTimeAsync(110);
    IDS.forEach((id) => app.renameProgression(id, id));
    await migrated();
    expect(listOf(await relaunch(disk)).sort()).toEqual(['cadence: 3', 'waltz: 4']);
  });

  test('a name that is no text damages only its own progression', async () => {
    const odd = withValueAt(VERSION_1, ['steps:cadence', 'progression', 'name'], { toString: 1 });
    expect(listOf(await launchStores(createDisk(asStored(odd))))).toEqual([
      'Cadence: damaged',
      'ワルツ ♯1 🎹: 4',
    ]);
  });

  test('a name that shows as nothing becomes one that shows', async () => {
    const blank = withValueAt(VERSION_1, ['steps:cadence', 'progression', 'name'], '\u200b');
    const app = await launchStores(createDisk(asStored({ ...blank, settings: { version: 1 } })));
    expect(await everything(app)).toContain('Progression 100: Dm7 G7 Cmaj7');
  });
});

describe('format 2', () => {
  const expectWhole = async (app, all) => {
    for (const { version, steps, ...fields } of all) {
      expect(await app.openProgression(fields.progression.id)).toEqual({
        ...fields,
        steps: steps.map(unplaced),
        voicings: steps.map((step) => step.ledNotes),
      });
    }
  };

  test('opens whole', async () => {
    const app = await launchStores(createDisk(asStored(VERSION_2)));
    const { version, ...settings } = VERSION_2.settings;
    expect(app.useSettingsStore.getState()).toEqual({ ...settings, problem: null });
    await expectWhole(app, [VERSION_2['steps:cadence'], VERSION_2['steps:waltz']]);
  });

  test('restores whole from a backup', async () => {
    const app = await launchStores(createDisk());
    await app.restoreBackup(new Blob([JSON.stringify(BACKUP_2)]));
    expect(app.useSettingsStore.getState()).toMatchObject(BACKUP_2.settings);
    expect(BACKUP_2.progressions).toHaveLength(2);
    await expectWhole(app, BACKUP_2.progressions);
  });

  // The fixtures never change, so a new stored field fails here until it has a new format.
  test('has every field that saving writes', async () => {
    const disk = createDisk(asStored(VERSION_1));
    const app = await launchStores(disk);
    jest.setSystemTime(new Date('2027-01-06T10:00:00Z'));
    await Promise.all(IDS.map(app.openProgression));
    app.changeSettings({ reach: 'octave', notation: 'german' });
    const [row] = exploreVoicings(parseChord('G7'), { family: 'shell' });
    app.pickVoicing(row, 'shell');
    app.changeStep('cadence', 'cadence1', {
      voicingNotes: row.voicing.notes,
      voicingFamily: 'shell',
    });
    app.changeStep('cadence', 'cadence2', { chord: parseChord('Cbadd2(no5)') });
    app.changeStep('waltz', 'waltz0', { chord: parseChord('Cmaj7sus4') });
    const { progression, steps } = app.recordOf('cadence');
    const rest = { id: 'rest', chord: null, durationBeats: 2 };
    app.saveProgression({
      progression: { ...progression, bassTrack: true },
      steps: [...steps, rest],
    });
    app.choosePreset('cadence', 'jazz');
    await app.backUp();
    await written();

    const made = {
      version2: Object.fromEntries(
        [...disk.records.keys()].map((key) => [key, storedUnder(disk, key)])
      ),
      backup2: JSON.parse(require('../../../testing/fakes/expoSharing').sharedText()),
    };
    const fieldsIn = (json) =>
      new Set(pathsIn(json).map((each) => each.join('.').replace(/\.\d+/g, '')));
    expect(fieldsIn(made)).toEqual(fieldsIn({ version2: VERSION_2, backup2: BACKUP_2 }));
  });
});

test.each([
  [1, VERSION_1],
  [2, VERSION_2],
])('junk in format %i is fit to voice and export, or is refused and stays', async (_, fixture) => {
  const junk = fc.oneof(fc.jsonValue(), fc.integer({ min: -3, max: 130 }));
  const disk = createDisk();
  const app = await launchStores(disk);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...pathsIn(fixture).slice(1)), junk, async (at, value) => {
      const stored = asStored(withValueAt(fixture, at, value));
      await written();
      disk.records = new Map(Object.entries(stored));
      app.useProgressionsStore.setState({ records: {} });
      await app.loadSettings();
      await app.loadProgressions();
      expect(app.currentChord().voicing.notes.length).toBeGreaterThan(1);
      expect(app.allSummaries()).toHaveLength(2);
      for (const id of IDS) {
        const [key, record] = [`steps:${id}`, await app.openProgression(id)];
        if (!record) expect([at[0], disk.records.get(key)]).toEqual([key, stored[key]]);
        if (!record?.steps.length) continue;
        expect(app.voicedSteps(record)).toHaveLength(record.steps.length);
        expect(midiFile(record.progression, record.steps, record).length).toBeGreaterThan(14);
      }
    }),
    seeded(300)
  );
});
