import { sum } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { COST_ORIGINS } from '@/config/wording';
import * as show from '@/utils/wording/format';

function rateWorking({ kwh, shares }, session) {
  const whole = sum(shares, share => share.weight);
  const split = shares.map(({ usdPerKwh, weight }) => {
    const part =
      shares.length > 1 ? Number(((kwh * weight) / whole).toFixed(4)) : kwh;
    return `${show.exactEnergy(part)} × ${show.kwhPrice(usdPerKwh)}`;
  });
  const losses =
    kwh > session.energyAddedKwh && kwh === session.energyUsedKwh
      ? ', charging losses included'
      : '';
  return split.join('\n+ ') + losses;
}

const WORKINGS = {
  override: () => 'As you typed it',
  rate: rateWorking,
  source: ({ cents }) =>
    cents === 0 ? 'Tessie billed $0' : 'As Tessie sent it',
  estimated: ({ kwh, shares, isFastPrice }) =>
    `${show.exactEnergy(kwh)} added × ${show.kwhPrice(shares[0].usdPerKwh)}, your ${isFastPrice ? 'fast-charging' : 'default'} price`,
};

export default function SessionCost({ session }) {
  const { colors } = useTheme();
  const { cost } = session;
  return (
    <View accessible style={styles.cost}>
      <Text
        variant="headlineLarge"
        maxFontSizeMultiplier={1.3}
        style={{ color: colors.primary }}
      >
        {show.dollars(cost.cents)}
      </Text>
      <Text variant="titleSmall">{COST_ORIGINS[cost.origin]}</Text>
      <Caption style={styles.centred}>
        {WORKINGS[cost.origin](cost, session)}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  cost: { alignItems: 'center', gap: 2 },
  centred: { textAlign: 'center' },
});
