import type { ReactElement } from 'react';

import type { AreaKind, RankedArea } from '../../api/generated/endpoints';
import { AREA_NOUNS } from '../../components/areas/areaKinds';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Stack } from '../../components/common/Stack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RankedAreaRow } from './RankedAreaRow';

const TOP_AREA_COUNT = 5;

interface TopAreasProps {
  kind: AreaKind;
  areas: RankedArea[];
  onPick: (areaId: string) => void;
}

export function TopAreas({ kind, areas, onPick }: TopAreasProps): ReactElement | null {
  const navigation = useAppNavigation();
  const topAreas = areas.slice(0, TOP_AREA_COUNT).filter(({ rank }) => rank !== null);
  if (topAreas.length === 0) return null;

  return (
    <Stack gap="xs">
      <SectionHeader
        title={`Top ${AREA_NOUNS[kind]}s`}
        actionLabel={areas.length > topAreas.length ? 'See all' : undefined}
        onAction={() => navigation.navigate('AreaRanking', { kind })}
      />
      {topAreas.map((area) => (
        <RankedAreaRow
          key={area.id}
          area={area}
          maxBagCount={areas[0]?.bags ?? 0}
          onPress={() => onPick(area.id)}
        />
      ))}
    </Stack>
  );
}
