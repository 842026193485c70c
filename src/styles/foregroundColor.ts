import type { Theme, Tone } from './theme';

export type ForegroundColor =
  'text' | 'muted' | 'background' | 'onPrimary' | 'onInverse' | 'onInverseMuted' | Tone;

function isTone(theme: Theme, color: ForegroundColor): color is Tone {
  return color in theme.tones;
}

export function getForegroundColor(theme: Theme, color: ForegroundColor): string {
  return isTone(theme, color) ? theme.tones[color].text : theme.colors[color];
}
