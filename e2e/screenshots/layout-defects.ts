/** Lists the accessibility and layout defects on screen. It runs in the page, so it can use nothing outside itself. */
export function findLayoutDefects(): string[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const CONTROLS = 'button, input, textarea, [tabindex="0"]';
  const WORDS = /\w{17,}|\d[\d,.]*\d|\p{L}+/gu;
  /** A longer word is a key or a code, which may wrap anywhere. */
  const MAX_WORD_LENGTH = 16;
  const AMOUNT = /\d[,.]\d\d/;

  const defects = new Set<string>();
  const report = (defect: string, text: string) => defects.add(`${defect}: "${text.slice(0, 70)}"`);
  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) && element.getBoundingClientRect().width > 0;
  const getName = (control: Element) => control.ariaLabel ?? control.textContent.replace(/\p{Co}/gu, '').trim();

  /** Returns whether the screen's edge or a container cuts an element. A horizontal list may. */
  function isOverflowing(element: Element): boolean {
    const { left, right } = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX } = getComputedStyle(ancestor);
      if (overflowX === 'auto') return false;
      const bounds = ancestor.getBoundingClientRect();
      if (overflowX === 'hidden' && (left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE)) return true;
    }
    return false;
  }

  function checkControl(control: Element): void {
    const name = getName(control);
    if (control.tagName === 'DIV' && !control.role) report('control without a role', name);
    if (!name) report('control without a name', control.outerHTML);
    // A text field's frame passes its taps to the input.
    const frame = control.matches('input, textarea') ? control.closest('[tabindex="-1"]') : null;
    const { width, height } = (frame ?? control).getBoundingClientRect();
    const size = Math.round(Math.min(width, height));
    if (size < MIN_TARGET_SIZE) {
      report(`target of ${size} px, under ${MIN_TARGET_SIZE}`, name);
    }
    if (isOverflowing(control)) report('control overflows horizontally', name);
    if (control.matches('[inputmode="decimal"]') && control.scrollWidth > control.clientWidth + TOLERANCE) {
      report('number cut off in a field', name);
    }
  }

  function checkText(element: Element): void {
    const text = element.textContent;
    if (isOverflowing(element)) report('text overflows horizontally', text);
    const isTruncated =
      element.scrollWidth > element.clientWidth + TOLERANCE || element.scrollHeight > element.clientHeight * 1.4;
    if (isTruncated && getComputedStyle(element).fontVariantNumeric === 'tabular-nums') report('number cut off', text);
    if (isTruncated && element.closest('button, [role="tab"]')?.ariaLabel === text) report('label cut off', text);

    const bounds = element.getBoundingClientRect();
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent?.matchAll(WORDS) ?? []) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const [first, ...others] = range.getClientRects();
        if (!first || first.top > bounds.bottom - first.height / 2) continue;
        const isWrapped = others.some(({ top }) => top > first.top + first.height / 2);
        if (isWrapped && word.length <= MAX_WORD_LENGTH) report(`"${word}" wraps in the middle`, text);
        const isCut = first.left < bounds.right && first.right > bounds.right + TOLERANCE;
        if (isCut && AMOUNT.test(word)) report('number cut off', text);
      }
    }
  }

  const findShown = (selector: string) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => isShown(element) && !element.parentElement?.closest('[aria-hidden="true"]'),
    );
  findShown(CONTROLS).forEach(checkControl);
  findShown('[dir="auto"]:not(input, textarea)').forEach(checkText);
  return [...defects];
}
