import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import FailSafe from '@/components/common/FailSafe';
import Notice from '@/components/common/Notice';
import { SECOND } from '@/config/constants';
import { GUTTER } from '@/config/theme';
import { useHasMapsKey } from '@/hooks/storage/useOverview';
import { useSyncStatus } from '@/hooks/sync/useSync';
import RouteMap from './RouteMap';

const TILE_TIMEOUT = 12 * SECOND;

// The map has no event for tiles that fail, so their absence is timed.
function WatchedMap(props) {
  const { isConnected } = useSyncStatus();
  const [tiles, setTiles] = useState('loading');

  useEffect(() => {
    const timer =
      tiles === 'loading'
        ? setTimeout(() => setTiles('late'), TILE_TIMEOUT)
        : undefined;
    return () => clearTimeout(timer);
  }, [tiles]);

  return (
    <View style={styles.map}>
      <RouteMap {...props} onLoaded={() => setTiles('loaded')} />
      {(tiles === 'late' || (tiles === 'loading' && !isConnected)) && (
        <View style={styles.overlay}>
          <Notice icon="map-outline">
            The map could not load. The lists below still work.
          </Notice>
        </View>
      )}
    </View>
  );
}

export default function MapArea(props) {
  return useHasMapsKey() ? (
    <FailSafe what="The map">
      <WatchedMap {...props} />
    </FailSafe>
  ) : (
    <View style={styles.message}>
      <Notice icon="map-outline">
        This build has no Google Maps key, so there is no map. The lists below
        still work.
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: '48%', minHeight: 180, marginBottom: 8 },
  overlay: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 60,
    pointerEvents: 'none',
  },
  message: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
