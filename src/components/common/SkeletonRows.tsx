import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../styles/tokens';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup gap="lg" style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index}>
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.input} />
          <Stack grow gap="sm">
            <Skeleton width={index % 2 === 0 ? '70%' : '58%'} />
            <Skeleton width="42%" height={12} />
          </Stack>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ rows: { paddingVertical: 6 } });
