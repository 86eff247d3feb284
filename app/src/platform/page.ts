// What the web app's HTML page does for it. A phone has no page.

export const pageSaysDemo = false;

export function clearFirstPaint(): void {}

export async function loadSharedCode(): Promise<void> {}
