import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useGetRewardsAccountQuery } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles/tokens';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** Renders nothing unless the user is staff of a partner. */
export function StaffModeCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const partners = useGetRewardsAccountQuery().data?.staffPartners ?? [];
  if (partners.length === 0) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={Store}
        tone="event"
        title="Staff mode"
        subtitle={`Check codes for ${partners.map(({ name }) => name).join(', ')}`}
        subtitleLines={2}
        onPress={() => navigation.navigate('StaffRedeem')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
