import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { getEnclosingRegion, type MapRegion } from '@/services/device/mapRegion';
import type { Coordinates, PinMapProps } from '@/services/device/types';

const PALETTES = {
  light: { land: '#EBE7DC', park: '#CFE5C6', water: '#B7D9EA', road: '#FFFFFF', mainRoad: '#F7DDA4' },
  dark: { land: '#262D2A', park: '#24402F', water: '#1F3B4D', road: '#3C4541', mainRoad: '#625635' },
};
const USER_POSITION_COLOR = '#1D6FE8';

const PARKS =
  'M20 250q40-50 90-15t20 95-100 25-10-105zM270 40q60-25 95 20t-20 85-85-10 10-95zM300 320q50-20 80 15t-25 60-55-75z';
const RIVER = 'M70-10q50 80 10 150t30 140 10 130';
const ROADS =
  'M0 60l400 35M0 130l400 20M0 275l400-25M0 345l400-40M30 0l15 400M150 0l15 400M255 0l-10 400M340 0l20 400M200 0l5 400M0 20l400 10M295 150l5 250';
const MAIN_ROADS = 'M-10 215q200-35 420-15M130-10q110 200 160 420M205 140a62 62 0 1 0 .1 0';

function projectPoint(point: Coordinates, region: MapRegion): { left: `${number}%`; top: `${number}%` } {
  return {
    left: `${50 + ((point.longitude - region.longitude) / region.longitudeDelta) * 100}%`,
    top: `${50 - ((point.latitude - region.latitude) / region.latitudeDelta) * 100}%`,
  };
}

/** Pins at their true relative positions, on a schematic street plan. */
export function FakePinMap({ pins, selectedPinId, userPosition, onPinPress, style }: PinMapProps) {
  const { colors, dark } = useTheme();
  const palette = dark ? PALETTES.dark : PALETTES.light;
  const region = getEnclosingRegion({ pins, userPosition });

  return (
    <View testID="pin-map" style={[styles.map, style]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 400 400"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={400} height={400} fill={palette.land} />
        <Path d={PARKS} fill={palette.park} />
        <G fill="none">
          <Path d={RIVER} stroke={palette.water} strokeWidth={12} />
          <Path d={ROADS} stroke={palette.road} strokeWidth={3} />
          <Path d={MAIN_ROADS} stroke={palette.mainRoad} strokeWidth={6} />
        </G>
      </Svg>
      {userPosition && (
        <View
          role="img"
          aria-label={userPosition.title}
          style={[styles.userPosition, projectPoint(userPosition, region)]}
        />
      )}
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.title}
          onPress={() => onPinPress(pin.id)}
          style={[styles.pin, projectPoint(pin, region), pin.id === selectedPinId && styles.selectedPin]}
        >
          <Svg aria-hidden width={32} height={40} viewBox="0 0 32 40">
            <Path
              d="M16 38C7 28 2 22 2 15.5a14 14 0 0 1 28 0C30 22 25 28 16 38z"
              fill={pin.id === selectedPinId ? colors.error : colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
            <Circle cx={16} cy={15.5} r={5} fill={colors.surface} />
          </Svg>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  pin: { position: 'absolute', marginLeft: -16, marginTop: -40 },
  selectedPin: { zIndex: 1, transform: [{ scale: 1.2 }], transformOrigin: 'bottom' },
  userPosition: {
    position: 'absolute',
    width: 20,
    height: 20,
    margin: -10,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: 'white',
    backgroundColor: USER_POSITION_COLOR,
    boxShadow: `0 0 0 8px ${USER_POSITION_COLOR}33`,
  },
});
