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

    /** Taps keys by MIDI number, low on each, where no black key covers a white one. */
    async tapKeys(...notes) {
      for (const note of notes) {
        const key = root.getByTestId(new RegExp(`^key-${note}(-lit)?$`));
        const { width, height } = await key.boundingBox();
        await key.tap({ position: { x: width / 2, y: height * 0.8 } });
      }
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
