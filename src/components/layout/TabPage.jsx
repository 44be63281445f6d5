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

// These two are memoised, so a screen that redraws for a new period leaves them alone.
const Top = memo(({ title }) => {
  const navigation = useNavigation();
  return (
    <>
      <TitleBar
        title={title}
        after={
          <>
            <LastSynced />
            <IconAction
              icon="cog-outline"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      <View style={styles.control}>
        <VehicleSwitch />
      </View>
    </>
  );
});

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

/** Notices go below the switches, so they never move one. `action` sits beside the period. */
export default function TabPage({ title, hasPeriod = true, action, children }) {
  return (
    <View style={styles.page}>
      <Top title={title} />
      {hasPeriod && (
        <View style={styles.control}>
          <PeriodSwitch after={action} />
        </View>
      )}
      <Notices />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  control: { paddingHorizontal: GUTTER, paddingBottom: 6 },
  // With a long notice and large text, the figures still keep their share of the screen.
  notices: { flexGrow: 0, maxHeight: '28%' },
  noticesContent: { paddingHorizontal: GUTTER, gap: 8 },
  body: { flex: 1, paddingTop: 4 },
});
