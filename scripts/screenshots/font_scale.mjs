/* eslint-env browser */

/**
 * Runs in the page. A browser has no system font scale, so this applies `scale`
 * to each text as a phone would, up to its maxFontSizeMultiplier prop.
 */
export function applyFontScale(scale) {
  function getMaxScale(element) {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber'),
    );
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) {
        return 1;
      }
      if (props?.maxFontSizeMultiplier) {
        return props.maxFontSizeMultiplier;
      }
    }
    return scale;
  }

  const elements = document.querySelectorAll(
    '#phone :is([dir=auto], input, textarea, [contenteditable] :is(p, h1, h2))',
  );
  const changes = [...elements].map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    const factor = Math.min(scale, getMaxScale(element));
    return {
      element,
      fontSize: `${parseFloat(fontSize) * factor}px`,
      lineHeight: `${parseFloat(lineHeight) * factor}px`,
    };
  });
  for (const {element, ...style} of changes) {
    // The editor resets a paragraph's style attribute, but not an animation.
    element.animate([style], {fill: 'forwards'});
  }
}
