import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/config/theme';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import PlaceList from '@/screens/Places/PlaceList';
import EstimatedSessions from './EstimatedSessions';
import SessionList from './SessionList';
import SessionSheet from './SessionSheet';
import ViewTab from './ViewTab';

const VIEWS = {
  sessions: SessionList,
  estimated: EstimatedSessions,
  places: PlaceList,
};

/** Other screens choose its `view`, and the `session` that is open, by its params. */
export default function ChargeList({ navigation, route }) {
  const { vin } = useVehicleChoice().vehicle;
  const { period } = usePeriodChoice();
  const { view = 'sessions', session } = route.params ?? {};
  const show = chosen => navigation.setParams({ view: chosen });
  const open = opened =>
    navigation.setParams({
      session: opened && { vin: opened.vin, id: opened.id },
    });
  const Shown = VIEWS[view];
  return (
    <>
      <View accessibilityRole="tablist" style={styles.tabs}>
        <ViewTab
          label="Sessions"
          isShown={view !== 'places'}
          onPress={() => show('sessions')}
        />
        <ViewTab
          label="Places"
          isShown={view === 'places'}
          onPress={() => show('places')}
        />
      </View>
      <Shown
        vin={vin}
        period={period}
        onOpen={open}
        onShowAll={() => show('sessions')}
      />
      {session && (
        <SessionSheet sessionKey={session} onClose={() => open(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: GUTTER,
  },
});
