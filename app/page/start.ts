// Inlined in the page, and run while the app's own script is still on its way. See scripts/bundle/web-page.js.
import { homePicture } from '@/platform/home-picture.web';
import { loadAccount } from '@/platform/token-store';

function signInPicture() {
  const pictures = [...document.querySelectorAll<HTMLTemplateElement>('template[data-media]')];
  return pictures.find(({ dataset }) => matchMedia(dataset.media ?? '').matches)?.content;
}

function fetchHerScreens() {
  const later = document.querySelector<HTMLTemplateElement>('#after-sign-in');
  document.head.append(...(later?.content.querySelectorAll('[rel=preload]') ?? []));
}

/** A tab in the background paints nothing, hence the time limit. */
const painted = () =>
  new Promise((resolve) => {
    setTimeout(resolve, 1_000);
    new PerformanceObserver((seen) => {
      if (seen.getEntriesByName('first-contentful-paint').length > 0) resolve(undefined);
    }).observe({ type: 'paint', buffered: true });
  });

function runApp() {
  const scripts = [...document.querySelectorAll<HTMLLinkElement>('link[data-app]')].map(({ href }) =>
    Object.assign(document.createElement('script'), { src: href, async: false }),
  );
  // Only now, so that the worker's downloads do not slow these. Without it the app still runs, but only online.
  scripts.at(-1)?.addEventListener('load', () => {
    navigator.serviceWorker?.register('/app/sw.js', { scope: '/app' }).catch(() => {});
  });
  document.body.append(...scripts);
}

async function prepare() {
  const account = await loadAccount();
  if (account) fetchHerScreens();
  const picture = account
    ? location.pathname === '/app/' && (await homePicture(account.userId))
    : signInPicture();
  if (!picture) return;
  document.body.append(picture);
  // A script that is already on the device would otherwise keep a slow phone blank while it starts.
  await painted();
}

void prepare().finally(runApp);
