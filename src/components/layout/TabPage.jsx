import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import IconAction from '@/components/common/IconAction';
import Segments from '@/components/common/Segments';
import { PERIODS } from '@/config/constants';
import { GUTTER } from '@/config/theme';
import { usePeriodChoice } from '@/hooks/useView';
import LastSynced from './LastSynced';
import StatusNotices from './StatusNotices';
import TitleBar from './TitleBar';
import VehicleSwitch from './VehicleSwitch';

const PERIOD_LABELS = Object.fromEntries(
  Object.entries(PERIODS).map(([period, { label }]) => [period, label]),
);

export default function TabPage({ title, hasPeriod = true, children }) {
  const navigation = useNavigation();
  const { period, choosePeriod } = usePeriodChoice();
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
      <ScrollView
        style={styles.controls}
        contentContainerStyle={styles.controlsContent}
        bounces={false}
      >
        <StatusNotices />
        <VehicleSwitch />
        {hasPeriod && (
          <Segments
            choices={PERIOD_LABELS}
            value={period}
            onChange={choosePeriod}
          />
        )}
      </ScrollView>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // With several notices and large text, the figures still keep half the screen.
  controls: { flexGrow: 0, maxHeight: '45%' },
  controlsContent: { paddingHorizontal: GUTTER, paddingBottom: 8, gap: 8 },
});
