import { useState } from 'react';
import { Text as PlainText, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import Dollars from '@/components/common/Dollars';
import FailSafe from '@/components/common/FailSafe';
import Stepper from '@/components/common/Stepper';
import {
  dollars,
  monthName,
  monthTitle,
  shortMonth,
} from '@/utils/wording/format';
import { shortfallSentence } from '@/utils/wording/shortfalls';
import ChartCanvas from './ChartCanvas';
import { AXIS_WIDTH, chartGeometry, PLOT_HEIGHT } from './chartGeometry';

const LABEL_WIDTH = 56;
const LABEL_HEIGHT = 16;

const titleOf = month =>
  monthTitle(month) +
  (month.unread ? `. ${shortfallSentence(month.unread)}` : '');

function Axes({ geometry: { amountTicks, monthTicks } }) {
  const { colors, fonts } = useTheme();
  const ink = [fonts.bodySmall, { color: colors.onSurfaceVariant }];
  return (
    <>
      {amountTicks.map(({ label, y }, index) => (
        <PlainText
          key={index}
          maxFontSizeMultiplier={1.1}
          style={[ink, styles.amount, { top: y - LABEL_HEIGHT / 2 }]}
        >
          {label}
        </PlainText>
      ))}
      {monthTicks.map(({ month, x }, index) => (
        <PlainText
          key={index}
          maxFontSizeMultiplier={1.1}
          style={[ink, styles.month, { left: x - LABEL_WIDTH / 2 }]}
        >
          {shortMonth(month)}
        </PlainText>
      ))}
    </>
  );
}

function Chart({ name, months, series }) {
  const [width, setWidth] = useState(0);
  const [chosenMonth, setChosenMonth] = useState(null);
  if (months.length === 0) {
    return (
      <Caption>
        Nothing to chart yet. Drives and charges appear here after a sync.
      </Caption>
    );
  }

  const last = months.length - 1;
  const chosen = months.findIndex(({ month }) => month === chosenMonth);
  const selected = chosen < 0 ? last : chosen;
  const select = index =>
    setChosenMonth(months[Math.max(0, Math.min(last, index))].month);
  const geometry =
    width > 0 && chartGeometry({ months, series, width, selected });
  const touch = event =>
    geometry && select(geometry.monthAt(event.nativeEvent.locationX));
  const spoken = series
    .map(({ label, values }) => `${label} ${dollars(values[selected])}`)
    .join(', ');

  return (
    <View>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={`${name}, ${monthName(months[0].month)} to ${monthName(months[last].month)}`}
        aria-valuetext={`${titleOf(months[selected])}: ${spoken}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={event =>
          select(
            selected + (event.nativeEvent.actionName === 'increment' ? 1 : -1),
          )
        }
        // A hidden tab reports no width, and the chart should survive that.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setWidth(layout.width)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={event => {
          touch(event);
        }}
        onResponderMove={touch}
        style={styles.plot}
      >
        {geometry && (
          <View style={styles.drawing}>
            <ChartCanvas geometry={geometry} width={width} />
            <Axes geometry={geometry} />
          </View>
        )}
      </View>
      <Stepper
        noun={`month of ${name}`}
        onEarlier={selected > 0 ? () => select(selected - 1) : undefined}
        onLater={selected < last ? () => select(selected + 1) : undefined}
      >
        <Text variant="titleSmall" style={styles.centred}>
          {titleOf(months[selected]).replace(' (', '\n(')}
        </Text>
      </Stepper>
      {series.map(({ key, label, color, values }) => (
        <View key={key} accessible style={styles.legend}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="bodyMedium" style={styles.legendLabel}>
            {label}
          </Text>
          <Dollars cents={values[selected]} />
        </View>
      ))}
    </View>
  );
}

/** A line for each of `series` (`key`, `label`, `color`, `values` in cents) over `months`. */
export default function MonthChart(props) {
  return (
    <FailSafe what="The chart" resetKeys={[props.months]}>
      <Chart {...props} />
    </FailSafe>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + LABEL_HEIGHT + 4 },
  drawing: { pointerEvents: 'none' },
  amount: {
    position: 'absolute',
    width: AXIS_WIDTH - 4,
    textAlign: 'right',
    fontSize: 11,
  },
  month: {
    position: 'absolute',
    top: PLOT_HEIGHT + 2,
    width: LABEL_WIDTH,
    textAlign: 'center',
    fontSize: 11,
  },
  centred: { textAlign: 'center' },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 3,
  },
  swatch: { width: 14, height: 4, borderRadius: 2 },
  legendLabel: { flex: 1 },
});
