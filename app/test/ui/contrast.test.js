import { statusColours, themes } from '@/ui/tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const levels = [luminance(one), luminance(other)];
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const { colours } = themes[scheme];
  const below = (least, inks, fills) =>
    inks.flatMap((ink) =>
      fills
        .filter((fill) => contrast(colours[ink], colours[fill]) < least)
        .map((fill) => `${ink} on ${fill}`),
    );
  const statuses = Object.values(statusColours);

  test('every text colour meets WCAG AA on every background', () => {
    const inks = ['text', ...statuses.map(({ ink }) => ink)];
    const fills = ['ground', 'surface', ...statuses.map(({ fill }) => fill)];
    expect(below(4.5, inks, fills)).toEqual([]);
    expect(below(4.5, ['onPrimary'], ['primary'])).toEqual([]);
  });

  test('the edges of fields and choices can be seen', () => {
    expect(below(3, ['outline'], ['ground', 'surface'])).toEqual([]);
  });
});
