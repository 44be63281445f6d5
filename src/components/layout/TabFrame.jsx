import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import IconAction from '@/components/common/IconAction';
import Notice from '@/components/common/Notice';
import { GUTTER } from '@/config/theme';
import useStatusNotice from '@/hooks/sync/useStatusNotice';
import LastSynced from './LastSynced';
import PeriodSwitch from './PeriodSwitch';
import TitleBar from './TitleBar';
import VehicleSwitch from './VehicleSwitch';

// Memoised, so a change of tab redraws only the title.
const TitleActions = memo(() => {
  const navigation = useNavigation();
  return (
    <>
      <LastSynced />
      <IconAction
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
});

const Vehicles = memo(() => (
  <View style={styles.control}>
    <VehicleSwitch />
  </View>
));

const Status = memo(() => {
  const notice = useStatusNotice();
  return notice ? (
    <ScrollView
      style={styles.status}
      contentContainerStyle={styles.statusContent}
      bounces={false}
    >
      <Notice {...notice} />
    </ScrollView>
  ) : null;
});

/**
 * What all tabs share, drawn once above them. A notice goes below the switches,
 * so it never moves one. `action` sits beside the period.
 */
export default function TabFrame({ title, hasPeriod, action, children }) {
  return (
    <View style={styles.page}>
      <TitleBar title={title} after={<TitleActions />} />
      <Vehicles />
      <View style={hasPeriod ? styles.control : styles.hidden}>
        <PeriodSwitch after={action} />
      </View>
      <Status />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  control: { paddingHorizontal: GUTTER, paddingBottom: 6 },
  hidden: { display: 'none' },
  // With a long notice and large text, the figures still keep their share of the screen.
  status: { flexGrow: 0, maxHeight: '28%' },
  statusContent: { paddingHorizontal: GUTTER },
  body: { flex: 1, paddingTop: 4 },
});
