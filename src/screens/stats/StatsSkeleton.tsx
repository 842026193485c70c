import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonGroup } from '../../components/common/SkeletonGroup';
import { Stack } from '../../components/common/Stack';
import { FigureRowSkeleton } from '../../components/stats/FigureRowSkeleton';
import { spacing } from '../../styles/tokens';
import { AREA_MAP_HEIGHT } from './AreaMap';

const BAR_HEIGHTS = [36, 52, 44, 68, 60, 80, 72, 56, 88, 64, 96, 112];

export function StatsSkeleton({ hasMap = false }: { hasMap?: boolean }): ReactElement {
  return (
    <SkeletonGroup>
      {hasMap && (
        <Card padded={false}>
          <Skeleton height={AREA_MAP_HEIGHT} radius={0} />
          <Stack gap="sm" style={styles.caption}>
            <Skeleton width="40%" height={20} />
            <Skeleton width="55%" height={12} />
          </Stack>
        </Card>
      )}
      <FigureRowSkeleton figureCount={4} />
      <Card>
        <Stack gap="sm">
          <Skeleton width="50%" height={18} />
          <Skeleton width="35%" height={12} />
          <Row gap="sm" align="flex-end">
            {BAR_HEIGHTS.map((height) => (
              <Stack key={height} grow>
                <Skeleton height={height} radius={6} />
              </Stack>
            ))}
          </Row>
        </Stack>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ caption: { padding: spacing.lg } });
