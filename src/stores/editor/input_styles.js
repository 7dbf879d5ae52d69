/** Each style's name in an onChangeState event, and the command that toggles it. */
export const STYLES = {
  heading1: {stateName: 'h1', toggle: view => view.toggleH1()},
  heading2: {stateName: 'h2', toggle: view => view.toggleH2()},
  bold: {stateName: 'bold', toggle: view => view.toggleBold()},
  italic: {stateName: 'italic', toggle: view => view.toggleItalic()},
  checkbox: {
    stateName: 'checkboxList',
    toggle: view => view.toggleCheckboxList(false),
  },
  bullet: {
    stateName: 'unorderedList',
    toggle: view => view.toggleUnorderedList(),
  },
  quote: {stateName: 'blockQuote', toggle: view => view.toggleBlockQuote()},
  link: {stateName: 'link'},
};

/** The line types that Return continues on the next line. */
export const CONTINUED_TYPES = ['checkbox', 'bullet', 'quote'];

/** Returns the names of the styles that are active in an onChangeState event. */
export function getActiveStyles(state) {
  return Object.keys(STYLES).filter(
    name => state[STYLES[name].stateName].isActive,
  );
}
