import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { LatLng } from '../../platform/mapTypes';
import { ModalOverlay } from '../common/ModalOverlay';
import type { PinKind } from '../map/pinImages';
import { AddressSearch } from './AddressSearch';
import type { LocationValue, ManualLocationMode } from './locationValue';
import { PinPicker } from './PinPicker';

interface LocationPickerModalProps {
  initialStep: ManualLocationMode;
  /** Without one, the map starts at the last pin and moves to the first GPS fix. */
  initialPosition: LatLng | null;
  pinKind: PinKind;
  onSelect: (value: LocationValue) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** A full-screen pin picker and address search, each of which links to the other. */
export function LocationPickerModal({
  initialStep,
  initialPosition,
  pinKind,
  onSelect,
  onClose,
}: LocationPickerModalProps): ReactElement {
  const [step, setStep] = useState(initialStep);

  useEffect(() => {
    if (step === 'pin' && Keyboard.isVisible()) Keyboard.dismiss();
  }, [step]);

  function closeStep(): void {
    if (step === initialStep) onClose();
    else setStep(initialStep);
  }

  function selectValue(value: LocationValue): void {
    onSelect(value);
    onClose();
  }

  return (
    <ModalOverlay aria-label="Choose a location" onRequestClose={closeStep}>
      {step === 'pin' ? (
        <PinPicker
          initialPosition={initialPosition}
          pinKind={pinKind}
          onConfirm={(position) => selectValue({ mode: 'pin', position })}
          onSearch={() => setStep('address')}
          onClose={closeStep}
        />
      ) : (
        <AddressSearch
          onSelect={({ label, lat, lng }) =>
            selectValue({ mode: 'address', position: { lat, lng }, label })
          }
          onDropPin={() => setStep('pin')}
          onClose={closeStep}
        />
      )}
    </ModalOverlay>
  );
}
