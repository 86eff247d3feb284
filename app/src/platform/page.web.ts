// The other half of scripts/bundle/web-page.js. The development server's page has none of these parts.

/** Known before the server is asked, so that the demo's strip does not push the first screen down. */
export const pageSaysDemo = document.documentElement.hasAttribute('data-demo');

/** Takes away the picture that the page showed while the app was on its way. */
export function clearFirstPaint(): void {
  document.getElementById('first-paint')?.remove();
}

async function load(tag: Element): Promise<void> {
  const live = document.importNode(tag);
  await new Promise((resolve, reject) => {
    live.addEventListener('load', resolve);
    live.addEventListener('error', reject);
    document.head.append(live);
  });
  tag.remove();
}

/** What several downloads have in common, which must be here before any of them. */
export async function loadSharedCode(): Promise<void> {
  const later = document.querySelector<HTMLTemplateElement>('#after-sign-in');
  await Promise.all([...(later?.content.children ?? [])].map(load));
}
