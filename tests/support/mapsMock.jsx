import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const Marker = Pressable;

export const Polyline = props => <View testID="route" {...props} />;

export const animateToRegion = jest.fn();

// A thousand points to a degree.
const pointForCoordinate = async ({ latitude, longitude }) => ({
  x: longitude * 1000,
  y: latitude * -1000,
});

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion, pointForCoordinate }));
  return <View testID="map" {...props} />;
}
