/** From the Payment screen, through the demo's pay sheet. */
export async function pay(page, outcome = 'success') {
  await page.getByRole('button', { name: /^(Retry: pay|Pay) ₹/ }).click();
  await page.getByRole('button', { name: outcome === 'success' ? 'Succeed' : 'Fail' }).click();
}
