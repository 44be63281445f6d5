import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import EmptyState from '@/components/common/EmptyState';
import ListRow from '@/components/common/ListRow';
import WhenRead from '@/components/common/WhenRead';
import TotalLine from '@/components/totals/TotalLine';
import { CHARGER } from '@/config/constants';
import { GUTTER } from '@/config/theme';
import { addUp } from '@/engine/cost/totals';
import { isUnread } from '@/engine/shortfalls';
import { usePlaceList } from '@/hooks/charges/usePlaces';
import { usePullToRefresh } from '@/hooks/sync/useSync';
import { counted, dollars, sessionsAndEnergy } from '@/utils/wording/format';
import { averageKwhPrice } from '@/utils/wording/rates';

const isSupercharger = place => place.kind === CHARGER.supercharger;

/** Several Superchargers are one row, in its place by their total, with them beneath when open. */
function rowsOf(places, isOpen) {
  const folded = places.filter(isSupercharger);
  if (folded.length < 2) {
    return places;
  }
  const fold = {
    ...addUp(folded),
    id: 'fold',
    name: counted(folded.length, 'Supercharger'),
  };
  const inside = isOpen
    ? folded.map(place => ({ ...place, isInside: true }))
    : [];
  return [...places.filter(place => !isSupercharger(place)), fold]
    .sort((a, b) => b.cents - a.cents)
    .flatMap(row => (row === fold ? [fold, ...inside] : [row]));
}

function Places({ places, total }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const refresh = usePullToRefresh();
  const [isOpen, setOpen] = useState(false);

  function renderRow({ item: place }) {
    const isFold = place.id === 'fold';
    const kind = isSupercharger(place)
      ? 'lightning-bolt'
      : 'map-marker-outline';
    const estimate =
      place.estimatedCents > 0
        ? `\n${dollars(place.estimatedCents)} estimated`
        : '';
    return (
      <View style={place.isInside && styles.inside}>
        <ListRow
          icon={isFold ? `chevron-${isOpen ? 'up' : 'down'}` : kind}
          title={place.name}
          detail={sessionsAndEnergy(place) + estimate}
          value={dollars(place.cents)}
          valueNote={averageKwhPrice(place)}
          onPress={() =>
            isFold
              ? setOpen(!isOpen)
              : navigation.navigate('Place', { placeId: place.id })
          }
        />
      </View>
    );
  }

  return (
    <FlatList
      data={rowsOf(places, isOpen)}
      keyExtractor={place => String(place.id)}
      renderItem={renderRow}
      ListHeaderComponent={
        <View
          style={[styles.total, { backgroundColor: colors.surfaceVariant }]}
        >
          <TotalLine title="All places" total={total} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="map-marker-outline"
          title={
            total.shortfalls.some(isUnread)
              ? 'No places so far'
              : 'No charging in this period'
          }
          advice="Each place where you charge shows here, with its cost."
        />
      }
      {...refresh}
    />
  );
}

export default function PlaceList({ vin, period }) {
  return (
    <WhenRead read={usePlaceList(vin, period)}>
      {list => <Places {...list} />}
    </WhenRead>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  inside: { paddingLeft: GUTTER },
});
