/** The browser fetches the file when some text first needs it. On the web a required file is its address. */
export async function loadFont(name: string, file: number): Promise<void> {
  if ([...document.fonts].some(({ family }) => family === name)) return;
  document.fonts.add(new FontFace(name, `url(${file})`, { display: 'swap' }));
}

export const familyOf = (name: string) => `${name}, system-ui, sans-serif`;
