/** In this tab, since a new one would be blocked as a pop-up. The gateway sends her back. */
export async function openPaymentPage(url: string): Promise<boolean> {
  window.location.assign(url);
  return true;
}

export function closePaymentPage(): void {
  // She has already left it.
}
