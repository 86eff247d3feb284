/** The page that the app last sent to the printer. */
export const printedPage = (page) => page.frameLocator('iframe[name="printed-page"]').locator('body');
