import { sum } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { WHOLE_US } from '@/config/states';
import { COST_ORIGINS } from '@/config/wording';
import * as show from '@/utils/wording/format';

function rateWorking({ kwh, shares, cents }, session) {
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
  const monthly = session.costCents - cents;
  const ofMonth =
    monthly === 0
      ? ''
      : `\n${monthly > 0 ? '+' : '−'} ${show.dollars(Math.abs(monthly))} of the monthly ${monthly > 0 ? 'fee' : 'credit'}`;
  return split.join('\n+ ') + losses + ofMonth;
}

const BASES = {
  default: () => 'your default price',
  fast: () => 'your fast-charging price',
  typicalFast: () => 'a typical fast-charging price',
  starting: () => 'until the EIA’s prices are downloaded',
  average: state =>
    state === WHOLE_US ? 'the US average' : `${state}’s average`,
};

const WORKINGS = {
  override: () => 'As you typed it',
  rate: rateWorking,
  source: ({ cents }) =>
    cents === 0 ? 'Tessie billed $0' : 'As Tessie sent it',
  estimated: ({ kwh, assumption: { usdPerKwh, basis, state } }) =>
    `${show.exactEnergy(kwh)} added × ${show.kwhPrice(usdPerKwh)}, ${BASES[basis](state)}`,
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
        {show.dollars(session.costCents)}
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
