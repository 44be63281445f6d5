import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const Marker = Pressable;

export const Polyline = props => <View testID="route" {...props} />;

export const animateToRegion = jest.fn();

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="map" {...props} />;
}
