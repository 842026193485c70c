import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

const MAX_SHORT_TITLE_LENGTH = 32;

/** The user-written name at the top of a detail page. A long name gets a smaller font. */
export function DetailTitle({ title }: { title: string }): ReactElement {
  const isShort = title.length <= MAX_SHORT_TITLE_LENGTH;

  return (
    <AppText role="heading" variant={isShort ? 'title' : 'heading'} style={isShort && styles.short}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ short: { fontSize: 25, lineHeight: 32 } });
