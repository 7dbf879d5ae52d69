const MAX_GRAM_LENGTH = 2;
const MIN_COMPACTION_COUNT = 1000;

/**
 * Finds the texts that contain given terms, also inside words, without reading
 * any text. It lists the ids of the texts that have each word. A term of one or
 * two characters is in too many words to merge their lists within a frame, so
 * each such substring, a gram, has a list of its own.
 */
export class InvertedIndex {
  /** Maps a word to {text, ids, grams}. */
  words = new Map();
  /** Maps a gram to {ids, words}. */
  grams = new Map();
  liveIds = new Set();
  nextId = 0;
  /** How many removed ids the lists still hold. */
  removedCount = 0;

  /** Adds `foldedText`, and returns its id. */
  addText(foldedText) {
    const id = this.nextId++;
    this.liveIds.add(id);
    // Much faster than a regular expression on Hermes. Other whitespace can stay
    // inside a word, since terms match substrings.
    const words = foldedText.split('\n').join(' ').split(' ');
    words.forEach(text => {
      const word = this.words.get(text) ?? this.createWord(text);
      if (word.ids[word.ids.length - 1] === id) {
        return;
      }
      word.ids.push(id);
      for (let index = 0; index < word.grams.length; index++) {
        const {ids} = word.grams[index];
        if (ids[ids.length - 1] !== id) {
          ids.push(id);
        }
      }
    });
    return id;
  }

  /** Ids are never reused, so the lists can be cleaned up later, in one pass. */
  removeText(id) {
    this.liveIds.delete(id);
    this.removedCount += 1;
    if (this.removedCount > this.liveIds.size + MIN_COMPACTION_COUNT) {
      for (const entry of [...this.words.values(), ...this.grams.values()]) {
        entry.ids = entry.ids.filter(each => this.liveIds.has(each));
      }
      this.removedCount = 0;
    }
  }

  /** Returns, by id, how many of `terms` a text has before the first it lacks. */
  countMatches(terms) {
    const matchCounts = new Uint32Array(this.nextId);
    terms.forEach((term, termIndex) => {
      this.findEntries(term).forEach(({ids}) => {
        for (let index = 0; index < ids.length; index++) {
          if (matchCounts[ids[index]] === termIndex) {
            matchCounts[ids[index]] = termIndex + 1;
          }
        }
      });
    });
    return matchCounts;
  }

  /** Returns the gram that equals `term`, or the words that contain it. */
  findEntries(term) {
    const gram = this.grams.get(term.slice(0, MAX_GRAM_LENGTH));
    if (!gram) {
      return [];
    }
    return term.length <= MAX_GRAM_LENGTH
      ? [gram]
      : gram.words.filter(word => word.text.includes(term));
  }

  createWord(text) {
    const grams = new Set();
    for (let index = 0; index < text.length; index++) {
      grams.add(this.ensureGram(text[index]));
      grams.add(this.ensureGram(text.slice(index, index + MAX_GRAM_LENGTH)));
    }
    const word = {text, ids: [], grams: [...grams]};
    grams.forEach(gram => gram.words.push(word));
    this.words.set(text, word);
    return word;
  }

  ensureGram(text) {
    if (!this.grams.has(text)) {
      this.grams.set(text, {ids: [], words: []});
    }
    return this.grams.get(text);
  }
}
