import { darkTheme, lightTheme } from './theme';

function getLuminance(hexColor: string) {
  function getLinearChannel(offset: number) {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrastRatio(colorPair: string[]) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([lightTheme, darkTheme])(
  '$scheme text has a contrast of at least 4.5',
  ({ colors, tones }) => {
    const layerColors = [colors.background, colors.surface, colors.elevated];
    const colorPairs = [
      [colors.onPrimary, colors.primary],
      [colors.onInverse, tones.error.solid],
      [colors.onInverseMuted, colors.inverse],
      ...Object.values(tones).flatMap(({ text, tint }) =>
        [...layerColors, tint].flatMap((background) =>
          [colors.text, colors.muted, text].map((foreground) => [foreground, background]),
        ),
      ),
    ];

    expect(colorPairs.filter((colorPair) => getContrastRatio(colorPair) < 4.5)).toEqual([]);
  },
);
