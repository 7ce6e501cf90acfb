const LONGEST_SYMBOL = 'C#sus4(#5,addb9,add#9,add11)/G#';

export const TOUR_SONGS = [
  { chart: `Dm7 G7b9 | Cmaj7 | ${LONGEST_SYMBOL} | F#m7b5 B7 | Em9`, loop: true },
  { chart: 'C', name: 'A very long name for a progression, to see how it wraps 1234' },
];

/** Goes through every screen and state of a Pro user but Upgrade, calling `visit(name)` at each. */
export async function tourAsPro(app, visit) {
  const { words: w, page } = app;
  const tap = (name) => app.button(name).tap();

  await app.typeSymbol('C13#11');
  await visit('builder');
  await app.typeSymbol(LONGEST_SYMBOL);
  await app.typeSymbol('Hx');
  await app.unfold(w.chord.more);
  await app.choice('5').scrollIntoViewIfNeeded();
  await visit('builder-more');
  await app.typeSymbol('G7');
  await tap(w.common.play);
  await tap(w.builder.addToProgression);
  await visit('picker');
  await tap(w.common.cancel);

  await app.tab('Explorer');
  await app.choice(w.family.rootless).tap();
  await visit('explorer');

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

  await app.openSong();
  await tap(w.designer.play);
  await visit('designer');
  await tap(w.designer.stop);
  await app.exportMidi();
  await app.typeChart('Intro: H7 Gx7 e');
  await visit('preview');
  await tap(w.common.cancel);
  await app.typeChart('C9b9');
  await app.unfold(w.voicing.label);
  await app.choice(w.family.twoHand).tap();
  await visit('designer-voicing');
  await app.editCard(0);
  await page.getByRole('radiogroup', { name: w.step.pinVoicing }).getByRole('radio').nth(1).tap();
  await visit('sheet');
  await tap(w.common.delete);
  await visit('undo');
  await tap(w.common.back);
  await tap(w.progressions.new);
  await visit('designer-empty');
  await tap(w.designer.addChord);
  await visit('insert');
  await tap(w.common.back);
  await tap(w.common.back);

  await app.tab('Settings');
  await visit('settings');
  await app.button(w.credits.title).scrollIntoViewIfNeeded();
  await visit('settings-end');
  for (const article of ['privacy', 'credits']) {
    await tap(w[article].title);
    await visit(article);
    await tap(w.common.back);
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
}
