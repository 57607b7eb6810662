/** Runs in the page. Lists each amount that is split over lines, cut short, or outside the box that holds it. */
export function brokenFigures(): string[] {
  const faultOf = (range: Range, holder: Element) => {
    const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
    if (lines.some(({ top }) => Math.abs(top - lines[0].top) > 4)) return 'wraps';
    const figure = range.getBoundingClientRect();
    const middle = figure.top + figure.height / 2;
    let scrolls = false;
    for (let box: Element | null = holder; box; box = box.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(box);
      if (overflowX === 'auto' && overflowY === 'hidden') return null;
      if (display === 'contents') continue;
      scrolls ||= overflowY === 'auto';
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (figure.left < left - 1 || figure.right > right + 1) return 'spills';
      if (!scrolls && overflowY !== 'visible' && (middle < top || middle > bottom)) return 'is cut';
    }
    return null;
  };

  const faults = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const holder = text.parentElement!;
    if (!holder.checkVisibility()) continue;
    for (const { 0: amount, index } of text.textContent!.matchAll(/(?:[−+]\u2060?)?[$¥][\d,.]*\d/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + amount.length);
      const fault = faultOf(range, holder);
      if (fault) faults.push(`${amount} ${fault} in "${text.textContent}"`);
    }
  }
  for (const input of document.querySelectorAll('input'))
    if (/^[\d,.]+$/.test(input.value) && input.scrollWidth > input.clientWidth + 1)
      faults.push(`${input.value} is cut in its field`);
  return faults;
}
