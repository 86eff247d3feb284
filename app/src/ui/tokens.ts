const light = {
  ground: '#FBF6EC',
  surface: '#FFFDF8',
  sunken: '#F2E9D8',
  text: '#211715',
  muted: '#675750',
  primary: '#6E1229',
  onPrimary: '#FFF8EC',
  primarySoft: '#F6E4E0',
  leather: '#6E1229',
  gold: '#A9832F',
  line: '#E3D7C1',
  outline: '#8F7F72',
  success: '#1F6245',
  successSoft: '#E3EEDF',
  warning: '#7D4E00',
  warningSoft: '#F9E9C4',
  danger: '#A82318',
  dangerSoft: '#FBE3DB',
  info: '#23507A',
  infoSoft: '#E4EBEE',
  hover: '#6E12290D',
  pressed: '#6E12291F',
  scrim: '#1A1213A6',
};

export type Colours = typeof light;
export type ColourName = keyof Colours;

const dark: Colours = {
  ground: '#1A1213',
  surface: '#251A1B',
  sunken: '#322425',
  text: '#F6EDDF',
  muted: '#C0AFA3',
  primary: '#F0A9B4',
  onPrimary: '#3A0714',
  primarySoft: '#43222A',
  leather: '#9A2A43',
  gold: '#CBA654',
  line: '#433332',
  outline: '#8C7872',
  success: '#8FD3B0',
  successSoft: '#1C3028',
  warning: '#EDC071',
  warningSoft: '#3A2C14',
  danger: '#FFA396',
  dangerSoft: '#45201C',
  info: '#A5C8EA',
  infoSoft: '#1F2B38',
  hover: '#F6EDDF0F',
  pressed: '#F6EDDF21',
  scrim: '#000000B3',
};

export const themes = {
  light: { scheme: 'light', colours: light },
  dark: { scheme: 'dark', colours: dark },
} as const;

export type Theme = (typeof themes)[keyof typeof themes];

export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 2, md: 4 } as const;

/** The least height and width of anything that can be tapped. */
export const touchTarget = 48;

/** A saree photo's width over its height. */
export const photoAspect = 3 / 4;

export const pageWidths = { narrow: 640, wide: 1200 } as const;

export const statusColours = {
  neutral: { ink: 'muted', fill: 'sunken' },
  primary: { ink: 'primary', fill: 'primarySoft' },
  info: { ink: 'info', fill: 'infoSoft' },
  success: { ink: 'success', fill: 'successSoft' },
  warning: { ink: 'warning', fill: 'warningSoft' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
} as const satisfies Record<string, { ink: ColourName; fill: ColourName }>;

export type StatusTone = keyof typeof statusColours;
