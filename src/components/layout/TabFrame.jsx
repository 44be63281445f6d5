import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import IconAction from '@/components/common/IconAction';
import Notice from '@/components/common/Notice';
import { GUTTER } from '@/config/theme';
import { useOverviewFailure } from '@/hooks/storage/useOverview';
import LastSynced from './LastSynced';
import PeriodSwitch from './PeriodSwitch';
import StatusNotices from './StatusNotices';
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

const Notices = memo(() => {
  const { failure, retry } = useOverviewFailure();
  return (
    <ScrollView
      style={styles.notices}
      contentContainerStyle={styles.noticesContent}
      bounces={false}
    >
      {failure ? (
        <Notice
          alert
          icon="database-alert-outline"
          actions={{ Retry: retry }}
          detail={failure}
        >
          What is shown may be out of date.
        </Notice>
      ) : (
        <StatusNotices />
      )}
    </ScrollView>
  );
});

/**
 * What all tabs share, drawn once above them. Notices go below the switches, so
 * they never move one. `action` sits beside the period.
 */
export default function TabFrame({ title, hasPeriod, action, children }) {
  return (
    <View style={styles.page}>
      <TitleBar title={title} after={<TitleActions />} />
      <Vehicles />
      <View style={hasPeriod ? styles.control : styles.hidden}>
        <PeriodSwitch after={action} />
      </View>
      <Notices />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  control: { paddingHorizontal: GUTTER, paddingBottom: 6 },
  hidden: { display: 'none' },
  // With a long notice and large text, the figures still keep their share of the screen.
  notices: { flexGrow: 0, maxHeight: '28%' },
  noticesContent: { paddingHorizontal: GUTTER, gap: 8 },
  body: { flex: 1, paddingTop: 4 },
});
