import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Touchable from '@/components/common/Touchable';
import { CORNER, GUTTER, TOUCH_TARGET } from '@/config/theme';
import { useUnits } from '@/hooks/storage/useOverview';
import { coverageNote } from '@/utils/wording/shortfalls';
import {
  costPerDistance,
  dateRange,
  distance,
  dollars,
  periodTitle,
} from '@/utils/wording/format';

export default function CostCard({ report }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const units = useUnits();
  const muted = [styles.centred, { color: colors.onHeroMuted }];
  const estimate = `${dollars(report.estimatedCents)} of this is estimated`;
  return (
    <View style={[styles.card, { backgroundColor: colors.hero }]}>
      <View accessible style={styles.total}>
        <Text variant="bodyMedium" style={muted}>
          Charging cost, {periodTitle(report.period)}
          {report.complete ? '' : ' (so far)'}
        </Text>
        <Text
          variant="displaySmall"
          maxFontSizeMultiplier={1.2}
          style={{ color: colors.onHero }}
        >
          {dollars(report.evCents)}
        </Text>
        <Text
          variant="bodyMedium"
          style={[styles.centred, { color: colors.onHero }]}
        >
          {distance(report.miles, units)}
          {report.evCentsPerMile !== null &&
            ` at ${costPerDistance(report.evCentsPerMile, units)}`}
        </Text>
        <Text variant="bodySmall" style={muted}>
          {[dateRange(report.period.range), coverageNote(report)]
            .filter(Boolean)
            .join('\n')}
        </Text>
      </View>
      {report.estimatedCents > 0 && (
        <Touchable
          accessibilityLabel={estimate}
          onPress={() => navigation.navigate('Charges', { view: 'estimated' })}
        >
          <View style={[styles.estimate, { borderTopColor: colors.secondary }]}>
            <Text variant="bodySmall" style={muted}>
              {estimate}
            </Text>
            <Icon source="chevron-right" size={16} color={colors.onHeroMuted} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER, overflow: 'hidden' },
  total: { alignItems: 'center', gap: 2, padding: GUTTER },
  centred: { textAlign: 'center', flexShrink: 1 },
  estimate: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderTopWidth: 1,
  },
});
