// A browser has no text-size setting that react-native-web can see, so these do to the page what a phone would.

export const smallPhone = { viewport: { width: 320, height: 640 } };

function growText(scale) {
  function limitOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? scale;
  }
  new MutationObserver(() => {
    const texts = [...document.querySelectorAll('div[dir=auto], h1, h2, h3, input, textarea')];
    for (const element of texts.filter((text) => !text.dataset.grown && !text.closest('#first-paint'))) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const by = Math.min(scale, limitOf(element));
      element.dataset.grown = 'yes';
      element.style.fontSize = `${parseFloat(fontSize) * by}px`;
      if (lineHeight.endsWith('px')) element.style.lineHeight = `${parseFloat(lineHeight) * by}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Reloads the app with its text at 200%. */
export async function enlargeText(page, scale = 2) {
  await page.route(/\/index-\w+\.js$/, async (route) => {
    const response = await route.fetch();
    const code = await response.text();
    if (!code.includes('fontScale:1,'))
      throw new Error('react-native-web no longer sets fontScale this way.');
    await route.fulfill({
      contentType: 'text/javascript',
      body: code.replaceAll('fontScale:1,', `fontScale:${scale},`),
    });
  });
  await page.addInitScript(`if (location.pathname.startsWith('/app')) (${growText})(${scale})`);
  await page.reload();
}

/** The translated words, and the amounts, that run off the screen or are cut by a box around them. */
export const clippedText = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    function isClipped(node, { 0: word, index }) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const words = range.getBoundingClientRect();
      for (let box = node.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        if (overflowX === 'auto' && overflowY === 'hidden') return false;
        const { left, right, bottom } = box.getBoundingClientRect();
        const isFramed =
          overflowX !== 'visible' || box.matches('html, a, button, [role=button], [role=radio]');
        if (isFramed && (words.left < left - 1 || words.right > right + 1)) return true;
        if (overflowY === 'auto') return false;
        // A font's own box is a little taller than its line.
        if (overflowY === 'hidden' && words.bottom > bottom + 8) return true;
      }
      return false;
    }
    const nodes = [...document.body.querySelectorAll('*')]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node.nodeType === Node.TEXT_NODE && /[\u0900-\u0dff₹]/.test(node.data));
    // Word by word, since the space at the end of a line may hang outside it.
    return nodes
      .filter((node) => [...node.data.matchAll(/\S+/g)].some((word) => isClipped(node, word)))
      .map((node) => node.data);
  });
