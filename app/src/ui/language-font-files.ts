// Written by scripts/subset-fonts.ts.
export const languageFontFiles: Record<string, Record<'regular' | 'strong', number> | undefined> = {
  hi: {
    regular: require('../../assets/fonts/hi-regular.ttf'),
    strong: require('../../assets/fonts/hi-semibold.ttf'),
  },
  ta: {
    regular: require('../../assets/fonts/ta-regular.ttf'),
    strong: require('../../assets/fonts/ta-semibold.ttf'),
  },
};
