import type { Theme } from '../../styles/theme';

/** The colors that only the map uses, in addition to those of `theme.map`. */
interface MapDetailColors {
  surroundingLand: string;
  airport: string;
  majorStreet: string;
  highway: string;
  streetCasing: string;
  path: string;
  tractGrid: string;
  halo: string;
  areaLabel: string;
  parkLabel: string;
  station: string;
  route: string;
  cluster: string;
}

export type MapPalette = Theme['map'] & MapDetailColors;

const DETAIL_COLORS: Record<Theme['scheme'], MapDetailColors> = {
  light: {
    surroundingLand: '#E3E9E7',
    airport: '#E4E8EC',
    majorStreet: '#FFFFFF',
    highway: '#FFF6DC',
    streetCasing: '#DCE2DF',
    path: '#FAFDFA',
    tractGrid: '#F9FBF9',
    halo: '#FFFFFF',
    areaLabel: '#4C5C61',
    parkLabel: '#356B45',
    station: '#46699B',
    route: '#008B8B',
    cluster: '#007474',
  },
  dark: {
    surroundingLand: '#131719',
    airport: '#1B2126',
    majorStreet: '#354045',
    highway: '#424C4C',
    streetCasing: '#14181B',
    path: '#2A4039',
    tractGrid: '#21282C',
    halo: '#14191B',
    areaLabel: '#AAB8BC',
    parkLabel: '#7DB592',
    station: '#8FAEDB',
    route: '#40E0D0',
    cluster: '#007474',
  },
};

export function getMapPalette(theme: Theme): MapPalette {
  return { ...theme.map, ...DETAIL_COLORS[theme.scheme] };
}
