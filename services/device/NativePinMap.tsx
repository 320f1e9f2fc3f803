import { useEffect, useRef } from 'react';
import MapView, { Marker } from 'react-native-maps';
import { useTheme } from 'react-native-paper';

import { getEnclosingRegion } from './mapRegion';
import type { PinMapProps } from './types';

export function NativePinMap({ pins, selectedPinId, userPosition, onPinPress, style }: PinMapProps) {
  const theme = useTheme();
  const mapRef = useRef<MapView>(null);
  const region = getEnclosingRegion({ pins, userPosition });
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // Depends on the numbers, so that a render with the same pins keeps the user's pan and zoom.
  useEffect(() => {
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={mapRef}
      style={style}
      initialRegion={region}
      userInterfaceStyle={theme.dark ? 'dark' : 'light'}
      showsUserLocation={Boolean(userPosition)}
      userLocationAnnotationTitle={userPosition?.title}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          identifier={pin.id}
          coordinate={{ latitude: pin.latitude, longitude: pin.longitude }}
          title={pin.title}
          pinColor={pin.id === selectedPinId ? theme.colors.error : theme.colors.primary}
          onPress={() => onPinPress(pin.id)}
        />
      ))}
    </MapView>
  );
}
