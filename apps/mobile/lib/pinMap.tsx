import { nearestFirst, type Position } from '@loyalty/rules/distance';
import { colors } from '@loyalty/theme/tokens';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

interface Props<Place> {
  places: Place[];
  /** The map moves to hold these. Never empty. */
  framed: Position[];
  showsUser: boolean;
  describe: (place: Place) => string;
  onOpen: (place: Place) => void;
}

/** Each pin is a native view, so only those nearest the middle of the map are drawn. */
const MAX_PINS = 300;
const MIN_SPAN_DEGREES = 0.01;
const MARGIN = 1.4;

/** Google's map crashes the app that mounts it without a key. */
export const hasMap = (): boolean =>
  Platform.OS === 'ios' || Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey);

function middleAndSpan(degrees: number[]): [middle: number, span: number] {
  const least = degrees.reduce((a, b) => Math.min(a, b));
  const most = degrees.reduce((a, b) => Math.max(a, b));
  return [(least + most) / 2, Math.max(MIN_SPAN_DEGREES, (most - least) * MARGIN)];
}

/** A pin shows its place's name when tapped, and that opens the place. */
export function PinMap<Place extends Position & { id: string; name: string }>(
  props: Props<Place>,
): ReactNode {
  const { places, framed, showsUser, describe, onOpen } = props;
  const [latitude, latitudeDelta] = middleAndSpan(framed.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = middleAndSpan(framed.map(({ lng }) => lng));
  const [middle, setMiddle] = useState<Position>({ lat: latitude, lng: longitude });
  const map = useRef<MapView>(null);

  useEffect(() => {
    map.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  const drawn = places.length > MAX_PINS ? nearestFirst(places, middle).slice(0, MAX_PINS) : places;
  return (
    <MapView
      ref={map}
      style={{ flex: 1 }}
      initialRegion={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      onRegionChangeComplete={(shown: Region) => setMiddle({ lat: shown.latitude, lng: shown.longitude })}
      showsUserLocation={showsUser}
      toolbarEnabled={false}
      userInterfaceStyle="light"
    >
      {drawn.map((place) => (
        <Marker
          key={place.id}
          coordinate={{ latitude: place.lat, longitude: place.lng }}
          title={place.name}
          description={describe(place)}
          pinColor={colors.accent.DEFAULT}
          onCalloutPress={() => onOpen(place)}
        />
      ))}
    </MapView>
  );
}
