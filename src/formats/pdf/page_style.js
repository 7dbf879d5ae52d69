// Lengths are in points. Layout measures y downwards from the top of a row.

export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const MARGIN = 56;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_HEIGHT = PAGE_HEIGHT - 2 * MARGIN - 12;

export const FONT_FILE_NAMES = {
  regular: 'SourceSans3-Regular.ttf',
  bold: 'SourceSans3-Bold.ttf',
  italic: 'SourceSans3-It.ttf',
  boldItalic: 'SourceSans3-BoldIt.ttf',
  serif: 'SourceSerif4-Semibold.ttf',
  mono: 'SourceCodePro-Semibold.ttf',
};

// Red, green and blue from 0 to 1. All of them print legibly in greyscale.
export const COLORS = {
  text: [0.1, 0.11, 0.13],
  secondary: [0.38, 0.4, 0.44],
  string: [0.6, 0.6, 0.6],
  accent: [0.66, 0.29, 0.03],
};

function defineStyle(font, size, lineHeight, color = 'text') {
  return {font, size, lineHeight, color};
}

export const STYLES = {
  title: defineStyle('serif', 28, 34),
  heading1: defineStyle('bold', 19, 28),
  heading2: defineStyle('bold', 16, 24),
  body: defineStyle('regular', 14, 20),
  tabName: defineStyle('bold', 13, 18),
  caption: defineStyle('regular', 11, 18, 'secondary'),
  fret: defineStyle('mono', 11.5, 12.5),
  // 80 characters of this size fit CONTENT_WIDTH.
  typedStaff: defineStyle('mono', 10, 12),
  footer: defineStyle('regular', 10, 14, 'secondary'),
};
