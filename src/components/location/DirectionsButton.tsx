import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { useDirections } from '../../hooks/useDirections';
import type { LatLng } from '../../platform/mapTypes';
import { sizes } from '../../styles/tokens';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface DirectionsButtonProps {
  destination: LatLng;
  /** Renders a small text button instead of a round one. */
  label?: string;
  /** Diameter of the round button. */
  size?: number;
}

export function DirectionsButton({
  destination,
  label,
  size = sizes.button,
}: DirectionsButtonProps): ReactElement {
  const openDirections = useDirections();
  const buttonProps = { icon: Navigation, onPress: () => openDirections(destination) };

  return label ? (
    <Button {...buttonProps} variant="tinted" size="small" label={label} />
  ) : (
    <IconButton {...buttonProps} variant="tinted" size={size} aria-label="Directions" />
  );
}
