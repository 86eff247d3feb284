/** A photo's file name or link, reduced to what survives saving it: no folder, query, extension or letter case. */
export function photoNameKey(nameOrLink: string): string {
  const fileName =
    nameOrLink
      .replace(/[?#].*$/s, '')
      .split(/[/\\]/)
      .at(-1) ?? '';
  return fileName
    .replaceAll('%20', ' ')
    .replace(/\.\w{3,4}$/, '')
    .trim()
    .toLowerCase();
}
