export const MARKDOWN_DELIMITERS = {
  isBold: ['**', '**'],
  isItalic: ['*', '*'],
};

export const HTML_DELIMITERS = {
  isBold: ['<b>', '</b>'],
  isItalic: ['<i>', '</i>'],
};

const STYLE_NAMES = ['url', 'isBold', 'isItalic'];
const URL_ESCAPE_PATTERN = /[\\()]|&(?=#?\w+;)/g;

/** Returns how many runs, from `index` on, share that run's style `name`. */
function countStyledRuns(runs, index, name) {
  let end = index;
  while (runs[end]?.[name] === runs[index][name]) {
    end += 1;
  }
  return end - index;
}

/**
 * Writes `runs` as Markdown, with `delimiters` around emphasis and a backslash
 * before each match of `escapePattern`, which may be null.
 */
export function formatRuns(runs, delimiters, escapePattern) {
  const openStyles = [];
  let output = '';

  function closeStyles(firstIndex) {
    for (const {closer} of openStyles.splice(firstIndex).reverse()) {
      output += closer;
    }
  }

  function openStyle(name, value) {
    const [opener, closer] =
      name === 'url'
        ? ['[', `](${value.replace(URL_ESCAPE_PATTERN, '\\$&')})`]
        : delimiters[name];
    output += opener;
    openStyles.push({name, value, closer});
  }

  runs.forEach((run, index) => {
    const endedIndex = openStyles.findIndex(
      ({name, value}) => run[name] !== value,
    );
    if (endedIndex !== -1) {
      closeStyles(endedIndex);
    }
    // The style that lasts longest opens first, so that it is the outer one.
    STYLE_NAMES.filter(
      name => run[name] && !openStyles.some(style => style.name === name),
    )
      .sort(
        (first, second) =>
          countStyledRuns(runs, index, second) -
          countStyledRuns(runs, index, first),
      )
      .forEach(name => openStyle(name, run[name]));
    output += escapePattern
      ? run.text.replace(escapePattern, '\\$&')
      : run.text;
  });
  closeStyles(0);
  return output;
}
