/** A phone app cannot ask before it is closed. */
export const warnBeforeUnload: () => () => void = () => () => undefined;
