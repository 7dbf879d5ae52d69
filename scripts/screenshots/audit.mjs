/* eslint-env browser */

/** Runs in the page. Describes each visible control that is unlabelled, nested or small. */
export function auditControls() {
  const MIN_TARGET_SIZE = 44;
  // Grid cells, and the gap above a chip, which the chip's menu also opens.
  const SMALL_TARGET_LABEL = /^(String \d, column|Add text here)/;
  const SELECTOR =
    'button, input:not([type=checkbox]), textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';

  function findProblem(element) {
    const label = element.ariaLabel;
    // An input counts with the pressable that focuses it.
    const target = element.closest('[data-testid=input-target]') ?? element;
    const {width, height} = target.getBoundingClientRect();
    if (!label) {
      return `no label: ${element.outerHTML.slice(0, 80)}`;
    }
    if (element.parentElement.closest(SELECTOR)) {
      return `inside another control: ${label}`;
    }
    const isSmall = Math.round(Math.min(width, height)) < MIN_TARGET_SIZE;
    return (
      isSmall &&
      !SMALL_TARGET_LABEL.test(label) &&
      `${width} x ${height}: ${label}`
    );
  }

  return [...document.getElementById('phone').querySelectorAll(SELECTOR)]
    .filter(element => element.checkVisibility())
    .map(findProblem)
    .filter(Boolean);
}
