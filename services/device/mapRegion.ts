import type { Coordinates, PinMapProps } from './types';

export interface MapRegion extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

const GERMANY: MapRegion = { latitude: 51.2, longitude: 10.4, latitudeDelta: 8.5, longitudeDelta: 10 };
const MINIMUM_SPAN_DEGREES = 0.02;
const PADDING_FACTOR = 1.5;

function getRange(values: number[]): { center: number; span: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return {
    center: (minimum + maximum) / 2,
    span: Math.max((maximum - minimum) * PADDING_FACTOR, MINIMUM_SPAN_DEGREES),
  };
}

/** Returns the region that contains `pins` and `userPosition`, or Germany when there is neither. */
export function getEnclosingRegion({
  pins,
  userPosition,
}: Pick<PinMapProps, 'pins' | 'userPosition'>): MapRegion {
  const points = userPosition ? [...pins, userPosition] : pins;
  if (points.length === 0) return GERMANY;
  const latitudes = getRange(points.map((point) => point.latitude));
  const longitudes = getRange(points.map((point) => point.longitude));
  return {
    latitude: latitudes.center,
    longitude: longitudes.center,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}
