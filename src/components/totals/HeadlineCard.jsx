import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Card from '@/components/cards/Card';
import Touchable from '@/components/common/Touchable';
import { GAP, GUTTER } from '@/config/theme';
import { dateRange, dollars, periodTitle } from '@/utils/wording/format';
import Shortfalls from './Shortfalls';

// A loss is red, which cannot be read on green.
const paletteFor = (cents, colors) =>
  cents < 0
    ? [colors.surface, colors.error, colors.onSurface, colors.onSurfaceVariant]
    : [colors.hero, colors.onHero, colors.onHero, colors.onHeroMuted];

/** A report's one big figure, a row of `children` to tap beneath it, and then what the report lacks. */
export default function HeadlineCard({
  report,
  title,
  cents,
  detail,
  icon,
  children,
  ...row
}) {
  const { colors } = useTheme();
  const [ground, figure, ink, muted] = paletteFor(cents, colors);
  const ruled = [styles.ruled, { borderTopColor: colors.outlineVariant }];
  return (
    <Card>
      <View testID={`total: ${title}`}>
        <View accessible style={[styles.total, { backgroundColor: ground }]}>
          <Text variant="bodyMedium" style={[styles.centred, { color: muted }]}>
            {title}, {periodTitle(report.period)}
          </Text>
          <Text
            variant="displaySmall"
            maxFontSizeMultiplier={1.2}
            style={{ color: figure }}
          >
            {dollars(cents)}
          </Text>
          <Text variant="bodyMedium" style={[styles.centred, { color: ink }]}>
            {detail}
          </Text>
          <Text variant="bodySmall" style={[styles.centred, { color: muted }]}>
            {dateRange(report.period.range)}
          </Text>
        </View>
        {children && (
          <Touchable style={[styles.row, ruled]} {...row}>
            <View style={styles.words}>{children}</View>
            <Icon source={icon} size={20} color={colors.outline} />
          </Touchable>
        )}
        <Shortfalls of={report} links style={ruled} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center', gap: 2, padding: GUTTER },
  centred: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  words: { flex: 1 },
  ruled: {
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
    borderTopWidth: 1,
  },
});
