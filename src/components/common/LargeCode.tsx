import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { Stack } from './Stack';

interface LargeCodeProps {
  /** Screen readers announce it before the spelled-out code. */
  label: string;
  code: string;
}

/** A code in two lines for an inverse card, as large as the screen allows. Keeps the display on. */
export function LargeCode({ label, code }: LargeCodeProps): ReactElement {
  // Releasing the wake lock rejects once Android has destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { width, height } = useWindowDimensions();
  const lineLength = Math.ceil(code.length / 2);
  const fontSize = Math.min(width * 0.72, height * 0.375) / lineLength;

  return (
    <Stack accessible role="img" aria-label={`${label} ${[...code].join(' ')}`} gap="none">
      {[code.slice(0, lineLength), code.slice(lineLength)].map((line, index) => (
        <AppText
          key={index}
          color="onInverse"
          align="center"
          allowFontScaling={false}
          style={[styles.line, { fontSize, lineHeight: fontSize * 1.15 }]}
        >
          {line}
        </AppText>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { fontWeight: '700', letterSpacing: 6 },
});
