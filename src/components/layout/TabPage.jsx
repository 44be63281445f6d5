import { useNavigation } from '@react-navigation/native';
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

function Notices() {
  const { failure, retry } = useOverviewFailure();
  return failure ? (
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
  );
}

export default function TabPage({ title, hasPeriod = true, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.fill}>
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
      <View style={styles.switches}>
        <VehicleSwitch />
        {hasPeriod && <PeriodSwitch />}
      </View>
      <ScrollView
        style={styles.notices}
        contentContainerStyle={styles.noticesContent}
        bounces={false}
      >
        <Notices />
      </ScrollView>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  switches: { paddingHorizontal: GUTTER, paddingBottom: 6, gap: 8 },
  body: { flex: 1, paddingTop: 4 },
  // With long notices and large text, the figures still keep their share of the screen.
  notices: { flexGrow: 0, maxHeight: '28%' },
  noticesContent: { paddingHorizontal: GUTTER, gap: 8 },
});
