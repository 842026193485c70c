import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import {
  type AreaKind,
  type AreaOutline,
  type RankedArea,
  useListAreaOutlinesQuery,
} from '../../api/generated/endpoints';
import { AREA_NOUNS } from '../../components/areas/areaKinds';
import { AppText } from '../../components/common/AppText';
import { Row } from '../../components/common/Row';
import { BaseMap } from '../../components/map/BaseMap';
import { computeBounds } from '../../components/map/mapGeometry';
import { useTheme } from '../../context/ThemeContext';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import type { MapBounds, MapCameraHandle } from '../../platform/mapTypes';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import {
  buildSelectionOverlay,
  buildShadingOverlay,
  MAX_SHADE_OPACITY,
  MIN_SHADE_OPACITY,
} from './areaShading';

export const AREA_MAP_HEIGHT = 156;
/** Fits a whole city at the map's minimum zoom. */
const CAMPAIGN_MAP_HEIGHT = 232;
const AREA_PADDING = { top: spacing.xl, right: spacing.xl, bottom: spacing.xl, left: spacing.xl };
const LEGEND_OPACITIES = [
  MIN_SHADE_OPACITY,
  (MIN_SHADE_OPACITY + MAX_SHADE_OPACITY) / 2,
  MAX_SHADE_OPACITY,
];

function computeOutlineBounds({ coordinates }: AreaOutline): MapBounds {
  return computeBounds(coordinates.flat(2).map(([lng = 0, lat = 0]) => ({ lat, lng })));
}

interface AreaMapProps {
  kind: AreaKind;
  areas: RankedArea[];
  /** Undefined displays the whole campaign. */
  selectedAreaId: string | undefined;
}

export function AreaMap({ kind, areas, selectedAreaId }: AreaMapProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { id: campaignId, region } = useActiveCampaign();
  const cameraRef = useRef<MapCameraHandle>(null);
  // Outlines are large and change only with a region import.
  const { currentData } = useListAreaOutlinesQuery(
    { campaignId, kind },
    { refetchOnMountOrArgChange: false, refetchOnFocus: false },
  );
  const outlines = currentData?.items;
  const selectedOutline = outlines?.find(({ id }) => id === selectedAreaId);
  const height = selectedAreaId ? AREA_MAP_HEIGHT : CAMPAIGN_MAP_HEIGHT;

  const overlays = useMemo(
    () => [
      buildShadingOverlay(outlines ?? [], areas, theme),
      buildSelectionOverlay(selectedOutline, theme),
    ],
    [outlines, areas, selectedOutline, theme],
  );
  const camera = useMemo(
    () =>
      selectedOutline
        ? { bounds: computeOutlineBounds(selectedOutline), padding: AREA_PADDING }
        : { bounds: region },
    [selectedOutline, region],
  );

  useEffect(() => {
    cameraRef.current?.moveCamera(camera, 0);
  }, [camera]);

  return (
    <View style={{ height }}>
      {/* The key remounts the map, which would otherwise fit the bounds to its previous height. */}
      <BaseMap
        key={height}
        ref={cameraRef}
        aria-label={`Map of ${AREA_NOUNS[kind]}s, shaded by bags collected`}
        testID="area-map"
        initialCamera={camera}
        overlays={overlays}
        isInteractive={false}
        hasLabels={false}
      />
      <Row aria-hidden gap="none" style={styles.legend}>
        {LEGEND_OPACITIES.map((opacity) => (
          <View key={opacity} style={[styles.swatch, { opacity }]} />
        ))}
        <AppText
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.3}
          style={styles.legendLabel}
        >
          More bags
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.elevated,
  },
  swatch: { width: 8, height: 8, backgroundColor: colors.accent },
  legendLabel: { marginLeft: spacing.xs, fontSize: 11 },
}));
