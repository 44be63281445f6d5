import { StyleSheet, View } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FactLine from '@/components/common/FactLine';
import FailureText from '@/components/common/FailureText';
import Notice from '@/components/common/Notice';
import { COST_ORIGINS } from '@/config/wording';
import { hasPosition } from '@/engine/cost/places';
import { useCostEdits } from '@/hooks/charges/useCharges';
import useAction from '@/hooks/common/useAction';
import * as show from '@/utils/format';

function workingOf({ origin, cents, kwh, usdPerKwh }) {
  switch (origin) {
    case 'rate':
      return `${show.exactEnergy(kwh)} × ${show.kwhPrice(usdPerKwh)}, charging losses included`;
    case 'estimated':
      return `${show.exactEnergy(kwh)} added × ${show.kwhPrice(usdPerKwh)}, your default price`;
    case 'source':
      return cents === 0 ? 'Free, by Tessie’s word' : 'As Tessie sent it';
    default:
      return 'As you typed it';
  }
}

function Cost({ cost }) {
  const { colors } = useTheme();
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
      <Caption style={styles.centred}>{workingOf(cost)}</Caption>
    </View>
  );
}

const overridesBefore = reviews =>
  reviews
    .map(
      review =>
        `You typed ${show.dollars(review.overrideCents)} for ${show.dateTime(review.overriddenStartedAt)}.`,
    )
    .join('\n');

export default function SessionDetails({ session, onEdit }) {
  const edits = useCostEdits();
  const { perform, failure } = useAction();
  return (
    <>
      <Cost cost={session.cost} />
      {session.reviews.length > 0 && (
        <Notice
          icon="flag-outline"
          detail={overridesBefore(session.reviews)}
          actions={{
            'Confirm this cost': () =>
              perform(() => edits.confirmCost(session)),
          }}
        >
          Tessie merged or split this session. Is its cost still right?
        </Notice>
      )}
      <Divider />
      <FactLine
        label={session.isSupercharger ? 'Supercharger' : 'Started'}
        value={show.dateTime(session.startedAt)}
      />
      <FactLine label="Duration" value={show.duration(session)} />
      <FactLine label="Battery" value={show.batteryChange(session)} />
      <FactLine
        label="Energy added"
        value={show.energy(session.energyAddedKwh)}
      />
      {session.energyUsedKwh > 0 && (
        <FactLine
          label="From the wall"
          value={show.energy(session.energyUsedKwh)}
        />
      )}
      {session.placeRates.map(rate => {
        const terms = `${show.kwhPrice(rate.usdPerKwh)} ${rate.firstDay ? `from ${show.date(rate.firstDay)}` : 'from the start'}`;
        return (
          <Notice
            key={rate.id}
            icon="home-outline"
            actions={{
              'Remove rate': () => perform(() => edits.removeRate(rate)),
            }}
          >
            Rate here: {terms}
          </Notice>
        );
      })}
      <FailureText>{failure}</FailureText>
      <ActionButton onPress={() => onEdit('override')}>
        Override cost
      </ActionButton>
      {session.overrideCents !== null && (
        <ActionButton
          mode="outlined"
          onPress={() => perform(() => edits.removeOverride(session))}
        >
          Remove override
        </ActionButton>
      )}
      {hasPosition(session) ? (
        <ActionButton mode="outlined" onPress={() => onEdit('rate')}>
          Set home rate
        </ActionButton>
      ) : (
        <Caption>
          Tessie sent no position for this session, so it cannot take a home
          rate.
        </Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cost: { alignItems: 'center', gap: 2 },
  centred: { textAlign: 'center' },
});
