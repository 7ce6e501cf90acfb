import { tapKey } from './keys.js';

/** The step sheet of an `app`, as a user works it. */
export function driveSheet(app) {
  const { words: w } = app;
  const root = app.byId('step-sheet');
  return {
    root,
    bar: app.byId('step-bar'),
    topNote: app.byId('top-note'),
    button: (name) => app.button(name).and(root.getByRole('button')),

    /** Shows 'chord', 'voicing', 'notes' or 'melody'. */
    show: (tab) => root.getByRole('tab', { name: w.step.tabs[tab] }).tap(),

    async tapKeys(...notes) {
      for (const note of notes) await tapKey(app, note);
    },

    /** In Notes, moves the voicing's note at `index`, from the lowest, 'up' or 'down' an octave. */
    async moveNote(index, way) {
      await root
        .getByRole('radiogroup', { name: w.notes.move })
        .getByRole('radio')
        .nth(index)
        .tap();
      await app.button(w.notes[way]).tap();
    },

    /** In Voicing, pins a row. */
    pinRow: (index) => app.rows.nth(index).getByRole('button').tap(),
  };
}
