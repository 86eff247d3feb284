// A cheap phone takes seconds to start the app, so the page first shows a copy of Home as she last saw it.
// app/page/start.ts inlines the showing, so this file imports nothing.

const key = 'home-picture';

/** Prices, stock and counts, and the screens behind Home. */
const leftOut = '[data-fleeting], [style*="display: none"], [style*="visibility: hidden"]';

/** Only its links take a tap, since whatever she typed or scrolled would be lost. */
const onlyLinks = '* { pointer-events: none !important } a { pointer-events: auto !important }';

/** A picture suits only the account, the width and the colours that it was taken with. */
const lookOf = (userId: string) =>
  [userId, innerWidth, matchMedia('(prefers-color-scheme: dark)').matches].join();

export function keepHomePicture(userId: string): void {
  // The picture must not keep a search that she is typing.
  if (document.querySelector('#home-search:is(:focus, :not(:placeholder-shown))')) return;
  const copy = document.getElementById('root')?.cloneNode(true) as HTMLElement;
  for (const part of copy.querySelectorAll(leftOut)) part.replaceChildren();
  for (const control of copy.querySelectorAll<HTMLElement>('a, button, input, [tabindex]'))
    control.tabIndex = -1;
  // Each tab starts afresh, without the filters that it has now.
  for (const tab of copy.querySelectorAll<HTMLAnchorElement>('nav a')) tab.search = '';
  for (const image of copy.querySelectorAll('img'))
    Object.assign(image, { loading: 'eager', decoding: 'sync' });
  const { cssRules = [] } = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet ?? {};
  const css = [...cssRules].map(({ cssText }) => cssText).join('');
  try {
    const html = `<style>${css}${onlyLinks}</style>${copy.innerHTML}`;
    localStorage.setItem(key, JSON.stringify({ look: lookOf(userId), html }));
  } catch {
    // With the browser's storage full, the next start is only slower.
    forgetHomePicture();
  }
}

export function forgetHomePicture(): void {
  localStorage.removeItem(key);
}

/** Ready to put in the page, once its photos are. */
export async function homePicture(userId: string): Promise<HTMLElement | undefined> {
  const { look, html = '' } = JSON.parse(localStorage.getItem(key) ?? '{}') as Record<string, string>;
  if (look !== lookOf(userId)) return undefined;
  const picture = Object.assign(document.createElement('div'), { id: 'first-paint', ariaHidden: 'true' });
  // Its styles may be an older build's, and must not reach the app that starts beneath it.
  const inside = Object.assign(picture.attachShadow({ mode: 'open' }), { innerHTML: html });
  for (const link of inside.querySelectorAll('a')) {
    link.addEventListener('click', (event) => {
      event.preventDefault();
      link.style.opacity = '0.72';
      document.body.dataset.tapped = link.href;
    });
  }
  await Promise.race([
    Promise.all(
      [...inside.querySelectorAll('img')].map((image) => image.decode().catch(() => image.remove())),
    ),
    new Promise((resolve) => setTimeout(resolve, 300)),
  ]);
  return picture;
}

/** Follows the link that she tapped in the picture, once. */
export function answerEarlyTap(): void {
  const { tapped } = document.body.dataset;
  delete document.body.dataset.tapped;
  [...document.links].find(({ href }) => href === tapped)?.click();
}
