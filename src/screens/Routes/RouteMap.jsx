import { useIsFocused } from '@react-navigation/native';
import { extent, least, sum } from 'd3-array';
import { useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { Text, useTheme } from 'react-native-paper';
import IconAction from '@/components/common/IconAction';
import { SECOND } from '@/config/constants';
import { TOUCH_TARGET } from '@/config/theme';
import { metresBetween } from '@/engine/places/spots';
import { counted } from '@/utils/wording/format';

const LOWER_48 = [
  { lat: 28, lon: -118 },
  { lat: 46, lon: -74 },
];
const SMALLEST_SPAN = 0.01;
const MARGIN = 1.4;
const DASH_AND_GAP = [10, 8];
const DASHES_IN_A_LINE = 20;
const MARKERS_DRAW_WITHIN = SECOND;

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

/** Android counts a pattern in pixels. iOS counts it in metres, and makes an object of each dash. */
function dashesBetween([start, end]) {
  const metres = Math.max(metresBetween(start, end), 1);
  const unit = Platform.select({
    ios: metres / DASHES_IN_A_LINE / sum(DASH_AND_GAP),
    android: PixelRatio.get(),
    default: 1,
  });
  return DASH_AND_GAP.map(length => length * unit);
}

function DriveLine({ drive: { line, traced }, isFramed }) {
  const { colors } = useTheme();
  return (
    <Polyline
      coordinates={line.map(coordinateOf)}
      strokeColor={isFramed ? colors.primary : colors.outline}
      strokeWidth={isFramed ? 4 : 2}
      zIndex={isFramed ? 1 : 0}
      // With a round cap, Android draws dots for dashes.
      lineCap={traced ? 'round' : 'butt'}
      lineDashPattern={traced ? undefined : dashesBetween(line)}
    />
  );
}

/** iOS redraws a tracked marker on every frame, so it is tracked only just after a change. */
function useJustChanged(looks) {
  const isFocused = useIsFocused();
  const [isRecent, setIsRecent] = useState(true);
  useEffect(() => {
    setIsRecent(true);
    const timer = setTimeout(() => setIsRecent(false), MARKERS_DRAW_WITHIN);
    return () => clearTimeout(timer);
  }, [looks, isFocused]);
  return isRecent;
}

function ChargeDot({ dot, isTracked, onPress }) {
  const { colors } = useTheme();
  const count = dot.sessions.length;
  const name = `${dot.placeNames.join(' and ')}, ${counted(count, 'session')}`;
  return (
    <Marker
      coordinate={coordinateOf(dot)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={count}
      tracksViewChanges={isTracked}
      // Google's map gives a screen reader the title, and not the label.
      title={name}
      accessibilityLabel={`Charging dot, ${name}`}
      onPress={onPress}
    >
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
    </Marker>
  );
}

/** Each new `choice` is framed, even if it names the same day and drive as the last. */
export default function RouteMap({
  drives,
  choice,
  dots,
  onOpenDot,
  onLoaded,
}) {
  const { colors, dark } = useTheme();
  const map = useRef(null);
  const isTracked = useJustChanged(
    `${dark} ${dots.map(dot => [dot.key, dot.sessions.length])}`,
  );
  const chosen = drives.filter(drive => drive.id === choice.driveId);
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
  }, [choice, latitude, longitude, latitudeDelta, longitudeDelta]);

  // A margin around a marker would cover its neighbours, so the map takes a near miss.
  async function openDotInReach({ nativeEvent: { coordinate } }) {
    const tap = { lat: coordinate.latitude, lon: coordinate.longitude };
    const nearest = least(dots, dot => metresBetween(tap, dot));
    const [from, to] = await Promise.all(
      [tap, nearest].map(point =>
        map.current.pointForCoordinate(coordinateOf(point)),
      ),
    );
    if (Math.hypot(to.x - from.x, to.y - from.y) <= TOUCH_TARGET / 2) {
      onOpenDot(nearest);
    }
  }

  return (
    <>
      <MapView
        // Android reads the theme only when the map is made.
        key={dark}
        ref={map}
        provider={PROVIDER_GOOGLE}
        initialRegion={region}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={dots.length > 0 ? openDotInReach : undefined}
        onMapLoaded={onLoaded}
        style={StyleSheet.absoluteFill}
      >
        {drives
          .filter(drive => drive.line.length > 1)
          .map(drive => (
            <DriveLine
              key={`${drive.id} ${drive.traced}`}
              drive={drive}
              isFramed={framed.includes(drive)}
            />
          ))}
        {dots.map(dot => (
          <ChargeDot
            key={dot.key}
            dot={dot}
            isTracked={isTracked}
            onPress={() => onOpenDot(dot)}
          />
        ))}
      </MapView>
      {dots.length > 0 && (
        <IconAction
          icon="ev-station"
          label="Show all charging dots"
          style={[styles.corner, { backgroundColor: colors.surface }]}
          onPress={() => map.current.animateToRegion(regionAround(dots))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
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
