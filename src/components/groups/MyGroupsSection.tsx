import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useMyGroups } from '../../hooks/useMyGroups';
import { spacing } from '../../styles/tokens';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { SkeletonGroup } from '../common/SkeletonGroup';
import { GroupCard } from './GroupCard';

const CARD_WIDTH = 240;

interface MyGroupsSectionProps {
  /** Omitted when the campaign accepts no new groups. */
  onStartGroup?: () => void;
}

function GroupCardSkeleton(): ReactElement {
  return (
    <Card padded={false}>
      <Skeleton height={140} radius={0} />
      <SkeletonGroup gap="sm" style={styles.skeletonText}>
        <Skeleton width="55%" height={16} />
        <Skeleton width="40%" height={12} />
      </SkeletonGroup>
    </Card>
  );
}

export function MyGroupsSection({ onStartGroup }: MyGroupsSectionProps): ReactElement {
  const { groups, requestedGroups = [], isError, refetch } = useMyGroups();

  if (!groups) {
    if (!isError) return <GroupCardSkeleton />;
    return (
      <Notice message="Couldn't load your groups." actionLabel="Try again" onAction={refetch} />
    );
  }

  const allGroups = [...groups, ...requestedGroups];
  const [firstGroup] = allGroups;
  if (!firstGroup) {
    return (
      <EmptyState
        card
        illustration="groups"
        title="Clean up together"
        message="Join a group nearby, or start one for your block, school or organization."
        actionLabel="Start a group"
        onAction={onStartGroup}
      />
    );
  }

  return (
    <>
      <SectionHeader title="My groups" />
      {allGroups.length === 1 ? (
        <GroupCard group={firstGroup} />
      ) : (
        <FlatList
          horizontal
          data={allGroups}
          initialNumToRender={3}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item }) => <GroupCard group={item} width={CARD_WIDTH} />}
          style={styles.carousel}
          contentContainerStyle={styles.carouselContent}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeletonText: { padding: spacing.lg },
  carousel: { marginHorizontal: -spacing.screen },
  carouselContent: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
