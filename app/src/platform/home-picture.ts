// A phone shows its splash screen while the app starts. See home-picture.web.ts.

export const keepHomePicture: (userId: string) => void = () => {};

export function forgetHomePicture(): void {}

export function answerEarlyTap(): void {}
