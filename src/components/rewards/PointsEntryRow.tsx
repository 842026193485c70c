import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';

import type {
  HistoryContribution,
  LedgerEntryKind,
  PointsEntryRead,
} from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Tone } from '../../styles/theme';
import { formatAmounts, joinDetails } from '../../utils/formatAmount';
import { formatNumber } from '../../utils/formatNumber';
import { formatRelativeTime } from '../../utils/formatTime';
import { Badge } from '../common/Badge';
import type { IconComponent } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { TrashBagIcon } from '../common/TrashBagIcon';

const ENTRY_KINDS: Record<LedgerEntryKind, { title: string; icon: IconComponent; tone: Tone }> = {
  contribution: { title: 'Cleanup', icon: TrashBagIcon, tone: 'contribution' },
  report_bonus: { title: 'Report bonus', icon: Sparkles, tone: 'report' },
  correction: { title: 'Cleanup changed', icon: Pencil, tone: 'neutral' },
  redemption: { title: 'Reward', icon: Ticket, tone: 'event' },
  refund: { title: 'Unused code refunded', icon: Undo2, tone: 'points' },
};

function describeContribution(contribution: HistoryContribution): string {
  if (contribution.status === 'active') return formatAmounts(contribution);
  return contribution.status === 'deleted' ? 'Deleted' : 'Hidden by a moderator';
}

function describeEntry({ kind, contribution, redemption }: PointsEntryRead): {
  title: string;
  detail?: string;
} {
  if (kind === 'redemption' && redemption) {
    return { title: redemption.offerTitle, detail: redemption.partnerName };
  }
  const detail = contribution ? describeContribution(contribution) : redemption?.offerTitle;
  return { title: ENTRY_KINDS[kind].title, detail };
}

export const PointsEntryRow = memo(function PointsEntryRow({
  entry,
}: {
  entry: PointsEntryRead;
}): ReactElement {
  const navigation = useAppNavigation();
  const { kind, amount, createdAt, contribution, redemption } = entry;
  const { title, detail } = describeEntry(entry);

  function openSource(): void {
    if (redemption) navigation.navigate('Redemption', { redemptionId: redemption.id });
    if (contribution) navigation.push('CleanupDetail', { contributionId: contribution.id });
  }

  return (
    <ListRow
      {...ENTRY_KINDS[kind]}
      title={title}
      subtitle={joinDetails([detail, formatRelativeTime(createdAt)])}
      trailing={
        <Badge
          label={`${amount > 0 ? '+' : '−'}${formatNumber(Math.abs(amount))}`}
          tone={amount > 0 ? 'points' : 'neutral'}
        />
      }
      onPress={redemption || contribution?.status === 'active' ? openSource : undefined}
    />
  );
});
