// Inlined in the page, and run while the app's own script is still on its way. See scripts/web-page.js.
import { loadAccount } from '@/platform/token-store';

function showFirstPaint() {
  const pictures = [...document.querySelectorAll<HTMLTemplateElement>('template[data-media]')];
  const picture = pictures.find(({ dataset }) => matchMedia(dataset.media ?? '').matches);
  if (picture) document.body.append(picture.content);
}

function fetchHerScreens() {
  const later = document.querySelector<HTMLTemplateElement>('#after-sign-in');
  document.head.append(...(later?.content.querySelectorAll('[rel=preload]') ?? []));
}

void loadAccount().then((account) => (account ? fetchHerScreens() : showFirstPaint()));

// After the first screen has loaded. Without the worker the app still runs, but only online.
addEventListener('load', () => {
  navigator.serviceWorker?.register('/app/sw.js', { scope: '/app' }).catch(() => {});
});
