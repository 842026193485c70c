import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { Ref } from 'react';
import type { ImageRequireSource } from 'react-native';

export interface LatLng {
  lat: number;
  lng: number;
}

export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Distances in points from the edges of the map view. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_MAP_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** Distance in points from a press within which a feature counts as pressed. */
export const MAP_HIT_SLOP = 6;

/** A center (an omitted `zoom` keeps the current one) or bounds to fit, inside `padding`. */
export type MapCameraTarget =
  | { center: LatLng; zoom?: number; padding?: MapPadding }
  | { bounds: MapBounds; padding?: MapPadding };

export interface MapViewport {
  center: LatLng;
  zoom: number;
  bounds: MapBounds;
}

export type MapStyle = StyleSpecification;

/** A style-spec layer without `source`, which the adapter sets to the id of its overlay. */
export type MapOverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** A GeoJSON source and the layers that draw it, bottom to top. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: MapOverlayLayer[];
  /** Id of the base style layer to draw below. Default: above the whole base style. */
  beforeLayerId?: string;
  /** Whether `onPress` reports the features of this overlay. */
  isPressable?: boolean;
}

export interface MapPressEvent {
  position: LatLng;
  /** Properties of the features of pressable overlays under the finger, topmost first. */
  featureProperties: Record<string, unknown>[];
}

export interface MapCameraHandle {
  /** Moves the camera; `durationMs` 0 jumps. A call before the map has loaded is applied on load. */
  moveCamera: (target: MapCameraTarget, durationMs: number) => void;
}

export interface MapViewProps {
  ref?: Ref<MapCameraHandle>;
  /** Must not change while mounted. `asset://` URLs refer to the files in `native-assets/`. */
  mapStyle: MapStyle;
  /** Images for `icon-image`, by name. */
  images: Record<string, ImageRequireSource>;
  /** Drawn in order. Keep the overlay and layer ids constant; pass empty `data` to hide one. */
  overlays: MapOverlay[];
  initialCamera: MapCameraTarget;
  minZoom: number;
  maxZoom: number;
  /** Whether pan and zoom gestures work. Rotation and pitch are always off. */
  isInteractive: boolean;
  /** Called when a gesture starts to move the camera. */
  onGestureStart?: () => void;
  /** Called once the map has loaded and whenever the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  onPress?: (event: MapPressEvent) => void;
  onLongPress?: (position: LatLng) => void;
  testID?: string;
}
