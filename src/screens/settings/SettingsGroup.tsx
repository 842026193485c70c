import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Stack } from '../../components/common/Stack';
import { spacing } from '../../styles/tokens';

interface SettingsGroupProps {
  title: string;
  /** `ListRow` elements. */
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <Stack gap="sm">
      <SectionHeader title={title} />
      <Card style={styles.card}>{children}</Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: spacing.sm },
});
