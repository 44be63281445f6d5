import { extent } from 'd3-array';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { Text, useTheme } from 'react-native-paper';
import IconAction from '@/components/common/IconAction';
import { TOUCH_TARGET } from '@/config/theme';
import { counted } from '@/utils/format';

const LOWER_48 = [
  { lat: 28, lon: -118 },
  { lat: 46, lon: -74 },
];
const SMALLEST_SPAN = 0.01;
const MARGIN = 1.4;
const DASHES = [10, 8];

const coordinateOf = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

function regionAround(points) {
  const [south, north] = extent(points, point => point.lat);
  const [west, east] = extent(points, point => point.lon);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.max((north - south) * MARGIN, SMALLEST_SPAN),
    longitudeDelta: Math.max((east - west) * MARGIN, SMALLEST_SPAN),
  };
}

function ChargeDot({ dot, onPress }) {
  const { colors } = useTheme();
  const count = dot.sessions.length;
  return (
    <Marker
      coordinate={coordinateOf(dot)}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={`Charging dot, ${counted(count, 'session')}`}
      onPress={onPress}
    >
      <View style={styles.target}>
        <View
          style={[
            styles.dot,
            count > 1 && styles.badged,
            {
              backgroundColor: colors.chargeDot,
              borderColor: colors.onChargeDot,
            },
          ]}
        >
          {count > 1 && (
            <Text
              variant="labelMedium"
              allowFontScaling={false}
              style={{ color: colors.onChargeDot }}
            >
              {count}
            </Text>
          )}
        </View>
      </View>
    </Marker>
  );
}

export default function RouteMap({
  drives,
  driveId,
  dots,
  onOpenDot,
  onLoaded,
}) {
  const { colors, dark } = useTheme();
  const map = useRef(null);
  const chosen = drives.filter(drive => drive.id === driveId);
  const framed = chosen.length > 0 ? chosen : drives;
  const points = [framed.flatMap(drive => drive.line), dots, LOWER_48].find(
    some => some.length > 0,
  );
  const region = regionAround(points);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    map.current.animateToRegion({
      latitude,
      longitude,
      latitudeDelta,
      longitudeDelta,
    });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        initialRegion={region}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapLoaded={onLoaded}
        style={StyleSheet.absoluteFill}
      >
        {drives
          .filter(drive => drive.line.length > 1)
          .map(drive => (
            <Polyline
              key={`${drive.id} ${drive.traced}`}
              coordinates={drive.line.map(coordinateOf)}
              strokeColor={
                framed.includes(drive) ? colors.primary : colors.outline
              }
              strokeWidth={framed.includes(drive) ? 4 : 2}
              lineDashPattern={drive.traced ? undefined : DASHES}
            />
          ))}
        {dots.map(dot => (
          <ChargeDot
            key={dot.key}
            dot={dot}
            onPress={() => onOpenDot(dot.key)}
          />
        ))}
      </MapView>
      {dots.length > 0 && (
        <IconAction
          icon="ev-station"
          label="Show all charging dots"
          containerColor={colors.surface}
          style={styles.corner}
          onPress={() => map.current.animateToRegion(regionAround(dots))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    minWidth: 18,
    height: 18,
    borderRadius: 14,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badged: { minWidth: 28, height: 28, paddingHorizontal: 3 },
  corner: { position: 'absolute', top: 8, right: 8 },
});
