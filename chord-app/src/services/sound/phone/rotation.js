/** Plays notes on each deck in turn, and fades out the deck whose turn comes next. */
export function createRotation(decks, mixNotes) {
  let turn = 0;

  function prepare(notes) {
    if (decks[turn].label === notes.join()) return;
    const pcm = mixNotes(notes);
    decks[turn].load([{ pcm, startFrame: 0 }], pcm.length, notes.join());
  }

  return {
    prepare,
    play(notes) {
      prepare(notes);
      decks[turn].play();
      turn = (turn + 1) % decks.length;
      decks[turn].fadeOut();
    },
    setVolume: (volume) => decks.forEach((deck) => deck.setVolume(volume)),
    silence: () => decks.forEach((deck) => deck.fadeOut()),
  };
}
