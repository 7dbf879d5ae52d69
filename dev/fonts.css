@font-face {
  font-family: 'SourceSans3-Regular';
  font-weight: 400;
  font-style: normal;
  src: url('../assets/fonts/SourceSans3-Regular.ttf');
}

@font-face {
  font-family: 'SourceSans3-Regular';
  font-weight: 400;
  font-style: italic;
  src: url('../assets/fonts/SourceSans3-It.ttf');
}

@font-face {
  font-family: 'SourceSans3-Regular';
  font-weight: 600;
  font-style: normal;
  src: url('../assets/fonts/SourceSans3-Semibold.ttf');
}

@font-face {
  font-family: 'SourceSans3-Regular';
  font-weight: 700;
  font-style: normal;
  src: url('../assets/fonts/SourceSans3-Bold.ttf');
}

@font-face {
  font-family: 'SourceSans3-Regular';
  font-weight: 700;
  font-style: italic;
  src: url('../assets/fonts/SourceSans3-BoldIt.ttf');
}

@font-face {
  font-family: 'SourceSerif4-Semibold';
  font-weight: 600;
  font-style: normal;
  src: url('../assets/fonts/SourceSerif4-Semibold.ttf');
}

@font-face {
  font-family: 'SourceCodePro-Semibold';
  font-weight: 600;
  font-style: normal;
  src: url('../assets/fonts/SourceCodePro-Semibold.ttf');
}
