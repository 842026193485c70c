import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { type Spacing, spacing } from '../../styles/tokens';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { SkeletonRows } from './SkeletonRows';
import { Stack } from './Stack';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'extraData' | 'getItemType'
> {
  /** `undefined` until the first page has loaded. */
  items: readonly Item[] | undefined;
  isError?: boolean;
  errorTitle?: string;
  /** Handles both pull to refresh and the retry button. */
  onRefresh?: () => unknown;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  onLoadMore?: () => unknown;
  header?: ReactNode;
  empty?: ReactNode;
  skeleton?: ReactNode;
  gap?: Spacing;
}

export function PagedList<Item>({
  items,
  isError = false,
  errorTitle = "Couldn't load this list",
  onRefresh,
  hasNextPage = false,
  isFetchingNextPage = false,
  onLoadMore,
  header,
  empty,
  skeleton = <SkeletonRows />,
  gap = 'xs',
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(onRefresh);
  const renderSeparator = useCallback(() => <View style={{ height: spacing[gap] }} />, [gap]);

  function renderPlaceholder(): ReactNode {
    if (items) return empty;
    return isError ? <ErrorState title={errorTitle} onRetry={onRefresh} /> : skeleton;
  }

  function renderFooter(): ReactNode {
    if (isFetchingNextPage)
      return <ActivityIndicator aria-label="Loading more" color={colors.accent} />;
    if (!isError || !items) return null;
    return (
      <Notice
        message={hasNextPage ? "Couldn't load more." : "Couldn't refresh this list."}
        actionLabel="Try again"
        onAction={hasNextPage ? onLoadMore : onRefresh}
      />
    );
  }

  function handleEndReached(): void {
    if (hasNextPage && !isFetchingNextPage && !isError) onLoadMore?.();
  }

  return (
    <FlashList
      {...listProps}
      data={items ?? []}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      ItemSeparatorComponent={renderSeparator}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={<View>{renderPlaceholder()}</View>}
      ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: { paddingVertical: spacing.md },
});
