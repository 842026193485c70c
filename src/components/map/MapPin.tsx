import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { PIN_IMAGES, PIN_SIZE, type PinKind } from './pinImages';

/** A pin as a view. Its tip is at the bottom center of its layout box. */
export function MapPin({ kind }: { kind: PinKind }): ReactElement {
  return <Image source={PIN_IMAGES[kind]} style={styles.image} aria-hidden />;
}

const styles = StyleSheet.create({
  image: { width: PIN_SIZE.width, height: PIN_SIZE.height, marginBottom: -PIN_SIZE.tipInset },
});
