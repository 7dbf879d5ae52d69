// Shared by the inputs and by read mode, so that both lay a note out alike.
export const CHECKBOX = {size: 20, gap: 12};
export const BULLET = {size: 6, margin: 7, gap: 19};
export const QUOTE = {borderWidth: 3, gap: 12};
