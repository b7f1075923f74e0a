import AxeBuilder from '@axe-core/playwright';

/** Doubles text as a phone's setting would, which leaves icons, avatars and the tab bar alone. */
export function doubleText(page) {
  return page.addInitScript(() => {
    const done = new WeakSet();
    new MutationObserver(() => {
      for (const text of document.querySelectorAll('[dir="auto"], [dir="auto"] span, input')) {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(text);
        if (done.has(text) || /ionicons/i.test(fontFamily)) continue;
        done.add(text);
        const inherits =
          text.matches('[dir="auto"] *') && getComputedStyle(text.parentElement).fontSize === fontSize;
        if (inherits || text.closest('[data-testid^="tab-"], [data-testid="avatar"]')) continue;
        text.style.fontSize = `${parseFloat(fontSize) * 2}px`;
        if (lineHeight !== 'normal') text.style.lineHeight = `${parseFloat(lineHeight) * 2}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  });
}

export async function axeFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`);
}

/** Controls that are too small, have no role or no name, or whose label is cut; and whatever overflows sideways. */
export function layoutFaults(page) {
  return page.evaluate(() => {
    const CONTROLS =
      'a[href], button, input, [role=button], [role=link], [role=tab], [role=switch], [role=radio], [role=checkbox]';
    const top = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
    const isShown = (element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[aria-hidden="true"], [inert]');
    const all = (selector) => [...top.querySelectorAll(selector)].filter(isShown);
    const nameOf = (element) => (element.ariaLabel ?? element.innerText ?? '').trim();
    const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[axis]);
    const isInSidewaysRow = ({ parentElement: parent }) =>
      !!parent &&
      ((scrolls(parent, 'overflowX') && !scrolls(parent, 'overflowY')) || isInSidewaysRow(parent));

    const faults = new Set();
    const report = (fault, element) =>
      faults.add(`${fault}: ${element.dataset.testid ?? element.tagName} ${nameOf(element).slice(0, 40)}`);

    for (const control of all(CONTROLS)) {
      const { width, height } = control.getBoundingClientRect();
      if (Math.min(width, height) < 43.5) report(`${Math.round(width)}×${Math.round(height)}`, control);
      if (!nameOf(control)) report('no name', control);
    }
    for (const stop of all('[tabindex="0"]:not([role])')) {
      if (!stop.matches(CONTROLS) && !scrolls(stop, 'overflowY') && !scrolls(stop, 'overflowX'))
        report('no role', stop);
    }
    // A chip is one line by design, and is cut only when wider than the screen.
    for (const label of all('[role=button]:not([data-testid=chip]) [dir="auto"], [role=tab] [dir="auto"]')) {
      if (label.scrollWidth > label.clientWidth + 1 && label.clientWidth > 0) report('label cut', label);
    }
    for (const element of all(`${CONTROLS}, [dir="auto"], svg`)) {
      const { left, right } = element.getBoundingClientRect();
      if ((left < -1 || right > document.documentElement.clientWidth + 1) && !isInSidewaysRow(element))
        report('overflows', element);
    }
    if (document.documentElement.scrollWidth > document.documentElement.clientWidth)
      faults.add('the page scrolls sideways');
    return [...faults];
  });
}
