// PostScript names. iOS resolves each to its family and then picks the weight;
// MainApplication.kt registers the same names on Android.
const FONT_FAMILIES = {
  serif: 'SourceSerif4-Semibold',
  sans: 'SourceSans3-Regular',
  mono: 'SourceCodePro-Semibold',
};

const {serif, sans, mono} = FONT_FAMILIES;

function defineStyle(fontFamily, fontWeight, fontSize, lineHeight) {
  return {fontFamily, fontWeight, fontSize, lineHeight};
}

export const TEXT_STYLES = {
  screenTitle: defineStyle(serif, '600', 34, 40),
  noteTitle: defineStyle(serif, '600', 28, 34),
  sheetTitle: defineStyle(serif, '600', 22, 28),
  rowTitle: defineStyle(serif, '600', 18, 24),
  heading1: defineStyle(sans, '600', 24, 32),
  heading2: defineStyle(sans, '600', 20, 28),
  body: defineStyle(sans, '400', 18, 27),
  control: defineStyle(sans, '400', 17, 22),
  secondary: defineStyle(sans, '400', 15, 22),
  caption: defineStyle(sans, '400', 13, 18),
  fret: defineStyle(mono, '600', 18, 22),
  previewFret: defineStyle(mono, '600', 13, 16),
};

const MAX_COMPACT_FONT_SCALE = 1.3;
const MAX_NOTE_TITLE_FONT_SCALE = 1.5;

/**
 * Returns the maxFontSizeMultiplier of a TEXT_STYLES `variant`, or undefined
 * for no limit. `isCompact` text is inside a bar or control of fixed height.
 */
export function getMaxFontScale(variant, isCompact) {
  if (isCompact) {
    return MAX_COMPACT_FONT_SCALE;
  }
  return variant === 'noteTitle' ? MAX_NOTE_TITLE_FONT_SCALE : undefined;
}
