import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { SearchField } from '../common/SearchField';

const MAX_QUERY_LENGTH = 100;

/** A search field that stays above a list of groups or members. */
export function ListSearchField(props: ComponentProps<typeof SearchField>): ReactElement {
  return (
    <View style={styles.container}>
      <SearchField maxLength={MAX_QUERY_LENGTH} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
