export type Tone = 'contribution' | 'report' | 'event' | 'points' | 'error' | 'neutral';

interface ToneColors {
  /** Text and icons on `tint` and on every background. */
  text: string;
  tint: string;
  /** Pins and bars. */
  solid: string;
}

const sharedColors = {
  primary: '#40E0D0',
  onPrimary: '#062B2B',
  inverse: '#0B4545',
  onInverse: '#FFFFFF',
  onInverseMuted: '#BFEFEA',
  gold: '#FFD666',
  live: '#22B866',
  userLocation: '#1A73F2',
};

const lightColors = {
  ...sharedColors,
  background: '#FFFFFF',
  surface: '#F4F7F7',
  elevated: '#FFFFFF',
  text: '#111827',
  muted: '#5A6769',
  border: '#E1E8E8',
  skeleton: '#DCE5E5',
  accent: '#009B96',
  scrim: 'rgba(6, 22, 22, 0.55)',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  map: Record<'land' | 'water' | 'park' | 'street' | 'label', string>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'raised' | 'floating', string>;
}

export const lightTheme: Theme = {
  scheme: 'light',
  colors: lightColors,
  tones: {
    contribution: { text: '#007474', tint: '#DDF8F4', solid: '#008B8B' },
    report: { text: '#A84300', tint: '#FFEBDC', solid: '#E2600F' },
    event: { text: '#5B45D1', tint: '#ECE9FF', solid: '#6C55E6' },
    points: { text: '#7A5600', tint: '#FFF3CF', solid: '#E0A100' },
    error: { text: '#C2203C', tint: '#FDE8EB', solid: '#C2203C' },
    neutral: { text: '#4B5759', tint: '#E8EEEE', solid: '#7C8A8D' },
  },
  map: { land: '#EEF1EE', water: '#BFE5EA', park: '#CDE9CF', street: '#FFFFFF', label: '#66757A' },
  shadows: {
    raised: '0px 1px 4px rgba(17, 24, 39, 0.14)',
    floating: '0px 3px 14px rgba(17, 24, 39, 0.16)',
  },
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: {
    ...sharedColors,
    background: '#101214',
    surface: '#1A2023',
    elevated: '#232A2E',
    text: '#F5F8F8',
    muted: '#A3B0B3',
    border: '#343E42',
    skeleton: '#384348',
    accent: '#1FC4B8',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    contribution: { text: '#5FE8DA', tint: '#123634', solid: '#008B8B' },
    report: { text: '#FFAE75', tint: '#3B2415', solid: '#E2600F' },
    event: { text: '#B9ADFF', tint: '#282348', solid: '#6C55E6' },
    points: { text: '#FFD666', tint: '#382E10', solid: '#E0A100' },
    error: { text: '#FF8A9B', tint: '#3D1A20', solid: '#C2203C' },
    neutral: { text: '#B9C4C6', tint: '#2F383C', solid: '#7C8A8D' },
  },
  map: { land: '#171C1F', water: '#0E2E3A', park: '#16302A', street: '#2B3438', label: '#8A999D' },
  shadows: {
    raised: '0px 1px 4px rgba(0, 0, 0, 0.4)',
    floating: '0px 3px 14px rgba(0, 0, 0, 0.5)',
  },
};
