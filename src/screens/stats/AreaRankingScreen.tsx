import type { ReactElement } from 'react';

import { useListRankedAreasQuery } from '../../api/generated/endpoints';
import { AREA_NOUNS } from '../../components/areas/areaKinds';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { RankedAreaRow } from './RankedAreaRow';

export function AreaRankingScreen({
  navigation,
  route,
}: RootScreenProps<'AreaRanking'>): ReactElement {
  const { kind } = route.params;
  const campaign = useActiveCampaign();
  const { currentData, isError, refetch } = useListRankedAreasQuery({
    campaignId: campaign.id,
    kind,
  });

  function openArea(areaId: string): void {
    navigation.popTo('Tabs', { screen: 'Stats', params: { areaId, areaKind: kind } });
  }

  return (
    <Screen title={`All ${AREA_NOUNS[kind]}s`} scroll={false} onBack={navigation.goBack}>
      <PagedList
        items={currentData?.items}
        keyExtractor={(area) => area.id}
        isError={isError}
        errorTitle="Couldn't load the ranking"
        onRefresh={refetch}
        renderItem={({ item }) => (
          <RankedAreaRow
            area={item}
            maxBagCount={currentData?.items[0]?.bags ?? 0}
            onPress={() => openArea(item.id)}
          />
        )}
      />
    </Screen>
  );
}
