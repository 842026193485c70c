import { useTheme } from '../../context/ThemeContext';

const dayPalette = {
  sky: '#C9F4EE',
  skyline: '#AEE8E1',
  cloud: '#FFFFFF',
  sun: '#FFD666',
  pavement: '#E6EDEC',
  curb: '#D3DEDD',
  window: '#FFF8E7',
  litWindow: '#FFD666',
  door: '#0B4545',
  trunk: '#6B4636',
  foliage: '#3E9F6B',
  foliageHighlight: '#5CBC84',
  grass: '#9BD9A5',
  shadow: '#DCEBE9',
  paper: '#FFFFFF',
  paperShade: '#DCE5E5',
  sparkle: '#FFC533',
  mint: '#40E0D0',
  bag: '#0B5C5C',
  teal: { base: '#1FA8A0', shade: '#0B7975' },
  peach: { base: '#E89C74', shade: '#BC6C47' },
  sand: { base: '#F3C27B', shade: '#C9923F' },
  brick: { base: '#C97A62', shade: '#9C5240' },
  violet: { base: '#9083E8', shade: '#6253C5' },
};

export type IllustrationPalette = typeof dayPalette;
export type Hue = 'teal' | 'peach' | 'sand' | 'brick' | 'violet';

const nightPalette: IllustrationPalette = {
  sky: '#0E2C33',
  skyline: '#143C44',
  cloud: '#1D4C54',
  sun: '#F6EDC9',
  pavement: '#222C30',
  curb: '#303D42',
  window: '#1B3339',
  litWindow: '#FFD666',
  door: '#082628',
  trunk: '#4A3329',
  foliage: '#25704D',
  foliageHighlight: '#348A5F',
  grass: '#1D4A39',
  shadow: '#2B3639',
  paper: '#E4ECEC',
  paperShade: '#B4C3C4',
  sparkle: '#FFD666',
  mint: '#40E0D0',
  bag: '#12908C',
  teal: { base: '#177F7B', shade: '#0D5A58' },
  peach: { base: '#A66C51', shade: '#7A4932' },
  sand: { base: '#AE8954', shade: '#80602E' },
  brick: { base: '#8F5545', shade: '#67372B' },
  violet: { base: '#6A5FB8', shade: '#473C92' },
};

export function useIllustrationPalette(): IllustrationPalette {
  return useTheme().scheme === 'dark' ? nightPalette : dayPalette;
}
