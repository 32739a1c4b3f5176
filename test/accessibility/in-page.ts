// Each function here runs inside the page, so it may use nothing outside its own body.
// Each takes what is on top (the open sheet, or else the body) and returns its faults in words.

export function smallTargets(root: Element) {
  const roles = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab'].map((role) => `[role=${role}]`);
  return [...root.querySelectorAll(['a', 'button', 'input', 'textarea', ...roles].join())]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      if (Math.round(width) >= 44 && Math.round(height) >= 44) return [];
      return `small target, ${Math.round(width)} by ${Math.round(height)}: ${control.ariaLabel ?? control.textContent}`;
    });
}

export function layoutFaults(root: Element) {
  const SLACK = 1.5;
  const faults = new Set<string>();
  const shown = (element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const scrolls = (element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
  const ancestors = (element) => (element ? [element, ...ancestors(element.parentElement)] : []);
  const widerThan = (box, line) => line.left < box.left - SLACK || line.right > box.right + SLACK;
  const tallerThan = (box, line) => line.top < box.top - SLACK || line.bottom > box.bottom + SLACK;
  const meet = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 4;

  const words = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    if (!shown(node.parentElement)) continue;
    // Home shows only the first three lines of the horoscope, and opens the rest.
    if (getComputedStyle(node.parentElement).webkitLineClamp === '3') continue;
    const chain = ancestors(node.parentElement);
    const scroller = chain.find(scrolls);
    // A row of choices may scroll sideways, so its words need only fit their own chips.
    const row =
      node.parentElement.closest('[role=radio]') &&
      chain.find((element) => getComputedStyle(element).overflow === 'auto hidden');
    const outermost = row || scroller;
    const frames = chain
      .slice(0, outermost && chain.indexOf(outermost))
      .filter((element) => {
        const { overflow, backgroundColor, borderLeftWidth } = getComputedStyle(element);
        return overflow !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)' || borderLeftWidth !== '0px';
      })
      .map((element) => element.getBoundingClientRect());
    for (const { 0: text, index } of node.data.matchAll(/[^\s\-–/]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
      const width = lines.reduce((sum, line) => sum + line.width, 0);
      // A Sanskrit compound can be wider than any column; a shorter word was given too little room.
      if (lines.at(-1)?.top > lines[0]?.top + SLACK && width < innerWidth * 0.7)
        faults.add(`broken word: ${text}`);
      for (const line of lines) {
        if (!row && widerThan({ left: 0, right: innerWidth }, line)) faults.add(`off the side: ${text}`);
        else if (frames.some((box) => widerThan(box, line) || tallerThan(box, line)))
          faults.add(`clipped: ${text}`);
        words.push({ text, line, node, scroller });
      }
    }
  }

  const pen = new OffscreenCanvas(1, 1).getContext('2d');
  for (const input of [...root.querySelectorAll('input[placeholder]')].filter(shown)) {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    pen.font = `${fontSize} ${fontFamily}`;
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (pen.measureText(input.placeholder).width > room + SLACK)
      faults.add(`clipped hint: ${input.placeholder}`);
  }

  words.sort((a, b) => a.line.top - b.line.top);
  words.forEach((word, index) => {
    for (let next = index + 1; words[next]?.line.top < word.line.bottom; next++) {
      const other = words[next];
      if (other.node !== word.node && other.scroller === word.scroller && meet(word.line, other.line))
        faults.add(`overlap: ${word.text} and ${other.text}`);
    }
  });

  const tabBar = root.querySelector('nav [role=tablist]')?.getBoundingClientRect();
  for (const [scroller, inside] of Map.groupBy(words, (word) => word.scroller)) {
    if (!scroller) continue;
    const { text, line } = inside.at(-1);
    const hidden = scroller.scrollHeight - scroller.clientHeight;
    if (scroller.scrollWidth > scroller.clientWidth + SLACK) faults.add(`scrolls sideways: ${text}`);
    if (hidden > 0 && scroller.clientHeight < innerHeight / 3) faults.add(`no room to scroll: ${text}`);
    if (tabBar?.width > tabBar?.height && line.bottom + scroller.scrollTop - hidden > tabBar.top)
      faults.add(`stays under the tab bar: ${text}`);
  }
  return [...faults];
}

/** All that is shown or spoken. */
export function wording(root: HTMLElement) {
  const spoken = [root, ...root.querySelectorAll('*')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) =>
      ['aria-label', 'aria-valuetext', 'placeholder', 'alt'].map((name) => element.getAttribute(name) ?? ''),
    );
  return [...new Set([root.innerText, ...spoken].flatMap((text) => text.split('\n')))];
}
