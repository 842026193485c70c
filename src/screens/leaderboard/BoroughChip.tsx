import { type ReactElement, useState } from 'react';

import { useListLeaderboardBoroughsQuery } from '../../api/generated/endpoints';
import { Chip } from '../../components/common/Chip';
import type { Option } from '../../components/common/option';
import { OptionSheet } from '../../components/common/OptionSheet';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';

interface BoroughChipProps {
  /** Null selects the whole campaign. */
  boroughId: string | null;
  onChange: (boroughId: string | null) => void;
}

export function BoroughChip({ boroughId, onChange }: BoroughChipProps): ReactElement {
  const campaign = useActiveCampaign();
  const { currentData, isError, refetch } = useListLeaderboardBoroughsQuery({
    campaignId: campaign.id,
  });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const options: Option<string | null>[] = [
    { value: null, label: 'Overall', description: `All of ${campaign.name}` },
    ...(currentData?.items ?? []).map(({ id, name, isMine }) => ({
      value: id,
      label: name,
      description: isMine ? 'Your borough' : undefined,
    })),
  ];
  const label = options.find((option) => option.value === boroughId)?.label ?? 'Borough';

  function openSheet(): void {
    if (isError) void refetch();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Chip dropdown label={label} aria-label={`Area: ${label}`} onPress={openSheet} />
      <OptionSheet
        visible={isSheetVisible}
        title="Choose an area"
        subtitle={
          isError && !currentData
            ? "Couldn't load the boroughs. Check your connection."
            : 'Only points earned there count.'
        }
        options={options}
        value={boroughId}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
