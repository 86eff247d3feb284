/** A phone app has no title bar. */
export const setPageTitle: (title: string) => void = () => undefined;
