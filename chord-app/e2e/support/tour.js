import { chooseBackup, downloadBackup } from './backup.js';
import { driveSheet } from './sheet.js';

const LONGEST_SYMBOL = 'C#sus4(#5,addb9,add#9,add11)/G#';

export const TOUR_SONGS = [
  { chart: `Dm7 G7b9 | Cmaj7 | ${LONGEST_SYMBOL} | N.C. | F#m7b5 B7 | Em9`, loop: true },
  { chart: 'C', name: 'A very long name for a progression, to see how it wraps 1234' },
];

// Each part of the tour calls `visit(name)` at each screen and state.

async function builder(app, visit, w, tap) {
  await app.typeSymbol('C13#11');
  await visit('builder');
  await tap(w.notes.edit);
  await app.choice('E4').tap();
  await visit('builder-notes');
  await tap(w.notes.clear);
  await visit('builder-no-notes');
  await tap(w.common.done);
  await app.typeSymbol(LONGEST_SYMBOL);
  await app.unfold(w.chord.more);
  await app.typeSymbol('Hx');
  await app.choice('5').scrollIntoViewIfNeeded();
  await visit('builder-more');
  await app.typeSymbol('G7');
  await tap(w.common.play);
  await tap(w.builder.addToProgression);
  await visit('picker');
  await tap(w.common.cancel);
}

async function explorer(app, visit, w) {
  await app.tab('Explorer');
  await app.choice(w.family.rootless).tap();
  await visit('explorer');
  await app.toggle(w.explorer.topNote).tap();
  await visit('explorer-top-note');
}

async function list(app, visit, w, tap) {
  await app.tab('Progressions');
  await visit('list');
  await tap(`${w.common.delete}: ${TOUR_SONGS[1].name}`);
  await visit('delete');
  await tap(w.common.cancel);
  await tap(`${w.common.rename}: Song 1`);
  await app.field(w.progressions.name).fill('');
  await tap(w.common.save);
  await visit('rename');
  await tap(w.common.cancel);
}

async function designer(app, visit, w, tap) {
  await app.openSong();
  await tap(w.designer.play);
  await app.button(w.designer.stop).waitFor();
  await visit('designer');
  await tap(w.designer.stop);
  await app.exportMidi();
  await app.typeChart('Intro: H7 Gx7 e');
  await visit('preview');
  await tap(w.common.cancel);
  await app.typeChart('C9b9');
  await visit('designer-typing');
  await app.unfold(w.voicing.label);
  await app.choice(w.family.twoHand).tap();
  await app.choice(w.colour.rich).tap();
  await app.choice('+1').tap();
  await visit('designer-voicing');
  await app.unfold(w.designer.rhythm);
  await visit('designer-rhythm');
  await app.page.getByRole('button', { name: w.designer.rhythm, expanded: true }).tap();
  await app.choice(w.preset.solo).tap();
  await tap(w.common.increase.replace('{{label}}', w.designer.key));
  await tap(w.history.undo);
  await tap(w.history.redo);
  await app.byId('overview').tap();
  await visit('designer-chosen');
  await app.byId('overview').tap({ position: { x: 2, y: 10 } });
}

async function stepSheet(app, visit, w, tap) {
  const sheet = driveSheet(app);
  await app.editCard(0);
  await visit('sheet');
  await app.field(w.step.duration).fill('20');
  await app.typeSymbol('C9b9');
  await visit('sheet-errors');
  await sheet.show('melody');
  await sheet.tapKeys(77, 74);
  await visit('sheet-melody');
  await sheet.tapKeys(54);
  await visit('sheet-melody-low');
  await sheet.show('voicing');
  await sheet.pinRow(1);
  await visit('sheet-voicing');
  await sheet.show('notes');
  await sheet.moveNote(1, 'up');
  await visit('sheet-notes');
  await tap(w.step.next);
  await visit('sheet-notes-long');
  await tap(w.step.next);
  await visit('sheet-rest');
  await tap(w.common.delete);
  await visit('undo');
  await tap(w.common.back);
}

async function newProgression(app, visit, w, tap) {
  await tap(w.progressions.new);
  await visit('designer-empty');
  await tap(w.designer.addChord);
  await visit('insert');
  await tap(w.common.back);
  await tap(w.common.back);
}

async function settings(app, visit, w, tap) {
  await app.tab('Settings');
  await visit('settings');
  await chooseBackup(app, (await downloadBackup(app)).text);
  await app.text(w.backup.nothingNew).waitFor();
  await visit('settings-backup');
  await app.button(w.credits.title).scrollIntoViewIfNeeded();
  await visit('settings-end');
  for (const article of ['privacy', 'credits']) {
    await tap(w[article].title);
    await visit(article);
    await tap(w.common.back);
  }
}

/** Goes through every screen and state of a Pro user but Upgrade. */
export async function tourAsPro(app, visit) {
  const tap = (name) => app.button(name).tap();
  for (const part of [builder, explorer, list, designer, stepSheet, newProgression, settings]) {
    await part(app, visit, app.words, tap);
  }
}

/** The same for someone whose Pro has ended. */
export async function tourAsFree(app, visit) {
  await visit('free-builder');
  await app.tab('Explorer');
  await visit('free-explorer');
  await app.tab('Progressions');
  await visit('free-list');
  await app.openSong();
  await visit('free-designer');
  await app.editCard(0);
  await visit('free-sheet');
  await driveSheet(app).show('voicing');
  await visit('free-sheet-voicing');
  await app.button(app.words.common.done).tap();
}
