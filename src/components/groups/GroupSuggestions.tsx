import { skipToken } from '@reduxjs/toolkit/query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';

import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useMyGroups } from '../../hooks/useMyGroups';
import { usePagedList } from '../../hooks/usePagedList';
import { AreaPickerSheet } from '../areas/AreaPickerSheet';
import { CampaignEndedNotice } from '../campaigns/CampaignEndedNotice';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { PagedList } from '../common/PagedList';
import { Row } from '../common/Row';
import { GroupRow } from './GroupRow';
import { MyGroupsSection } from './MyGroupsSection';
import { useSuggestionArea } from './useSuggestionArea';

interface GroupSuggestionsProps {
  onStartGroup?: () => void;
}

/** The user's groups, followed by the groups that they could join. */
export function GroupSuggestions({ onStartGroup }: GroupSuggestionsProps): ReactElement {
  const campaign = useActiveCampaign();
  const myGroups = useMyGroups();
  const { area, isLoading, chooseArea } = useSuggestionArea();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const list = usePagedList(
    'listSuggestedGroups',
    isLoading ? skipToken : { campaignId: campaign.id, areaId: area?.id },
  );
  // The list's error state then stands for both queries, and its retry refetches both.
  const hasNothingLoaded = list.isError && !list.items && myGroups.isError && !myGroups.groups;

  return (
    <>
      <PagedList
        {...list}
        errorTitle="Couldn't load groups"
        onRefresh={() => Promise.all([list.onRefresh(), myGroups.refetch()])}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <GroupRow group={item} />}
        header={
          <>
            <CampaignEndedNotice />
            {!hasNothingLoaded && <MyGroupsSection onStartGroup={onStartGroup} />}
            <Row gap="sm" justify="space-between" wrap>
              <AppText role="heading" variant="subheading">
                {area ? 'Groups near' : 'Popular groups'}
              </AppText>
              <Chip
                dropdown
                icon={MapPin}
                label={area?.name ?? 'Choose area'}
                onPress={() => setIsPickerVisible(true)}
              />
            </Row>
          </>
        }
        empty={
          <ListRow
            icon={MapPin}
            title="No suggestions yet"
            subtitle="New groups to join will appear here"
          />
        }
      />
      <AreaPickerSheet
        visible={isPickerVisible}
        kind="neighborhood"
        title="Find groups near"
        selectedAreaId={area?.id}
        onSelect={chooseArea}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
