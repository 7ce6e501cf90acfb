/**
 * Players for one kind of tap. `polyphony` of them ring at once; those that are free stand loaded
 * with what is likely to be tapped next.
 */
export function createPool({ size, polyphony, clips, makeDeck }) {
  const decks = [];
  // `{ deck, name, level }`, oldest first.
  let voices = [];
  let likelyFiles = [];
  let volume = 1;

  const ringing = () => (voices = voices.filter(({ deck }) => deck.state === 'ringing'));
  const cuedWith = (file) => decks.find((deck) => deck.cued === file);
  const addDeck = () => decks[decks.push(makeDeck()) - 1];
  const spareDeck = () =>
    decks.find((deck) => deck.state === 'idle' && !likelyFiles.includes(deck.cued)) ??
    (decks.length < size ? addDeck() : null);
  const deckIn = (state) => decks.find((deck) => deck.state === state);

  function deckFor(file) {
    if (cuedWith(file)) return cuedWith(file);
    const deck = spareDeck() ?? deckIn('idle') ?? deckIn('fading');
    deck.cue(file);
    return deck;
  }

  const release = (isEnding) =>
    ringing()
      .filter(isEnding)
      .forEach(({ deck }) => deck.fadeOut());

  return {
    /** Sounds notes at `level`, and turns down to it any that ring louder. */
    play(notes, level = 1) {
      const deck = deckFor(clips.fileOf(notes));
      const name = notes.join();
      voices = [...ringing(), { deck, name, level }];
      deck.play(volume * level);
      release((voice) => voice.name === name && voice.deck !== deck);
      release((_, index, all) => index < all.length - polyphony);
      for (const voice of ringing().filter((each) => each.level > level)) {
        voice.level = level;
        voice.deck.setVolume(volume * level);
      }
    },

    /** Loads a free player with each list of notes, yielding between slices of the work. */
    *load(likely) {
      likelyFiles = [];
      for (const notes of likely) likelyFiles.push(yield* clips.prepare(notes));
      for (const file of likelyFiles) {
        if (!cuedWith(file)) spareDeck()?.cue(file);
        yield;
      }
    },

    /** Makes the remaining players, so that no tap has to wait for one. */
    *fill() {
      while (decks.length < size) yield addDeck();
    },

    setVolume(level) {
      volume = level;
      ringing().forEach((voice) => voice.deck.setVolume(volume * voice.level));
    },
    damp: (notes) => release(({ name }) => name === notes.join()),
    silence: () => release(() => true),
  };
}
