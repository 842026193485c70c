import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';

import type { AreaKind } from '../../api/generated/endpoints';
import { AREA_NOUNS } from '../../components/areas/areaKinds';
import { AreaPickerSheet } from '../../components/areas/AreaPickerSheet';
import { Chip } from '../../components/common/Chip';
import { ListRow } from '../../components/common/ListRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';

interface StatsAreaPickerProps {
  kind: AreaKind;
  selectedAreaId: string;
  /** The name of the area at the device's position, if known. */
  currentAreaName: string | undefined;
  /** Receives undefined for the area at the device's position. */
  onPick: (areaId: string | undefined) => void;
}

export function StatsAreaPicker({
  kind,
  selectedAreaId,
  currentAreaName,
  onPick,
}: StatsAreaPickerProps): ReactElement {
  const { locationShare } = useCurrentUser();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { status, ensurePermission, permissionSheet } = usePermissionPrompt(
    'location',
    `Stoopsweep uses your location to show the ${AREA_NOUNS[kind]} you're in.`,
  );
  const isAreaUnavailable = status === 'granted' && !currentAreaName;

  async function pickCurrentArea(): Promise<void> {
    setIsSheetVisible(false);
    if (await ensurePermission()) onPick(undefined);
  }

  return (
    <>
      <Chip
        dropdown
        label="Change"
        aria-label={`Change ${AREA_NOUNS[kind]}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <AreaPickerSheet
        visible={isSheetVisible}
        kind={kind}
        selectedAreaId={selectedAreaId}
        onSelect={(area) => onPick(area.id)}
        onClose={() => setIsSheetVisible(false)}
        header={
          locationShare !== 'off' && (
            <ListRow
              icon={LocateFixed}
              title="Use my location"
              subtitle={
                isAreaUnavailable ? "We can't find you in this campaign's area" : currentAreaName
              }
              trailing={null}
              disabled={isAreaUnavailable}
              onPress={() => void pickCurrentArea()}
            />
          )
        }
      />
      {permissionSheet}
    </>
  );
}
