import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import type { IconComponent } from '../common/Icon';
import type { Option } from '../common/option';
import { SegmentedControl } from '../common/SegmentedControl';
import { Stack } from '../common/Stack';
import type { PinKind } from '../map/pinImages';
import { GpsStatusCard } from './GpsStatusCard';
import { LocationCard } from './LocationCard';
import { LocationPickerModal } from './LocationPickerModal';
import { LocationPromptCard } from './LocationPromptCard';
import { createLocationValue, type LocationValue, type ManualLocationMode } from './locationValue';
import { useGpsSync } from './useGpsSync';

type Segment = LocationValue['mode'] | 'extra';

/** A further GPS-based mode that the caller implements, such as route recording. */
interface ExtraLocationMode {
  label: string;
  icon: IconComponent;
  onSelect: () => void;
  isSelected?: boolean;
  /** Replaces the map card while the mode is selected. */
  content?: ReactNode;
}

interface LocationFieldProps {
  value: LocationValue;
  /** In GPS mode, also called without user input as the device's position changes. */
  onChange: (value: LocationValue) => void;
  pinKind?: PinKind;
  error?: string | null;
  extraMode?: ExtraLocationMode;
}

function buildSegments(isGpsDenied: boolean, extraMode?: ExtraLocationMode): Option<Segment>[] {
  const segments: Option<Segment>[] = [
    { value: 'gps', label: 'GPS', icon: LocateFixed, disabled: isGpsDenied },
    { value: 'pin', label: 'Pin', icon: MapPin },
    { value: 'address', label: 'Address', icon: Search },
  ];
  if (!extraMode) return segments;
  const { label, icon } = extraMode;
  return [...segments, { value: 'extra', label, icon, disabled: isGpsDenied }];
}

export function LocationField({
  value,
  onChange,
  pinKind = 'cleanup',
  error,
  extraMode,
}: LocationFieldProps): ReactElement {
  const [pickerStep, setPickerStep] = useState<ManualLocationMode | null>(null);
  const selectedSegment: Segment = extraMode?.isSelected ? 'extra' : value.mode;
  const isGpsSelected = selectedSegment === 'gps';
  // Until there is a position, the fix also sets where the pin picker starts.
  const currentPosition = useCurrentPosition({ enabled: isGpsSelected || value.position === null });
  const isGpsDenied = currentPosition.status === 'permission_denied';

  useGpsSync(value, currentPosition, (update) => {
    if (isGpsSelected) onChange(update);
  });

  function selectSegment(segment: Segment): void {
    if (segment === 'extra') extraMode?.onSelect();
    else if (segment !== 'gps') setPickerStep(segment);
    else if (!isGpsSelected) onChange(createLocationValue());
  }

  function renderCard(): ReactNode {
    if (extraMode?.isSelected) return extraMode.content;
    if (value.position) {
      return (
        <LocationCard
          position={value.position}
          pinKind={pinKind}
          label={value.label}
          accuracyM={isGpsSelected ? currentPosition.fix?.accuracyM : undefined}
          onPress={() => setPickerStep('pin')}
        />
      );
    }
    if (isGpsSelected || isGpsDenied) {
      return (
        <GpsStatusCard currentPosition={currentPosition} onDropPin={() => setPickerStep('pin')} />
      );
    }
    return (
      <LocationPromptCard icon={MapPin} title="No pin yet" message="Choose the place on the map.">
        <Button
          label="Drop a pin"
          variant="tinted"
          size="small"
          onPress={() => setPickerStep('pin')}
        />
      </LocationPromptCard>
    );
  }

  return (
    <Stack>
      <SegmentedControl
        aria-label="Location"
        options={buildSegments(isGpsDenied, extraMode)}
        value={selectedSegment}
        onChange={selectSegment}
      />
      {renderCard()}
      <FieldError message={error} />
      {pickerStep && (
        <LocationPickerModal
          initialStep={pickerStep}
          initialPosition={value.position ?? currentPosition.fix}
          pinKind={pinKind}
          onSelect={onChange}
          onClose={() => setPickerStep(null)}
        />
      )}
    </Stack>
  );
}
