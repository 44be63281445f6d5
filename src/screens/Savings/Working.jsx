import { useNavigation } from '@react-navigation/native';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import Dollars from '@/components/common/Dollars';
import FactLine from '@/components/common/FactLine';
import WhenRead from '@/components/common/WhenRead';
import StackPage from '@/components/layout/StackPage';
import { BLOCKER_REASONS } from '@/config/wording';
import { useWorking } from '@/hooks/savings/useReports';
import { useUnits } from '@/hooks/storage/useOverview';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import * as show from '@/utils/wording/format';
import {
  exactNumber,
  odometerCovered,
  regionNames,
} from '@/utils/wording/savings';
import WorkingScope from './WorkingScope';

const ORIGIN_LABELS = {
  override: 'Costs that you typed',
  rate: 'At your rates',
  source: 'Billed through Tessie',
  free: 'Tessie billed $0',
  estimated: 'Estimated',
};

function Driving({ working }) {
  const units = useUnits();
  const { miles } = working;
  return (
    <Panel title="Driving">
      <FactLine
        label="Distance"
        value={show.distance(miles, units)}
        note={show.counted(working.drives, 'drive')}
      />
      {units === 'km' && (
        <FactLine
          label="In miles, as MPG needs"
          value={`${exactNumber(miles)} mi`}
          note={`${exactNumber(miles)} mi × ${show.KM_PER_MILE} = ${show.distance(miles, units)}`}
        />
      )}
      {working.uncoveredOdometerMi !== null && (
        <FactLine
          label="Of the odometer"
          value={odometerCovered(working, units)}
          note="Tessie has no drives for the rest, so it saves nothing here."
        />
      )}
    </Panel>
  );
}

function noteOf({ origin, sessions, kwh, assumedPrice }) {
  const figures = `${show.counted(sessions, 'session')}, ${show.energy(kwh)}`;
  if (assumedPrice !== null) {
    return `${figures} added × ${show.kwhPrice(assumedPrice)}`;
  }
  return origin === 'free'
    ? `${figures}. If you paid, type the cost on the session.`
    : figures;
}

function Charging({ working }) {
  const lines = Object.keys(ORIGIN_LABELS).flatMap(name =>
    working.origins.filter(({ origin }) => origin === name),
  );
  return (
    <Panel title="Charging">
      {lines.map(line => (
        <FactLine
          key={line.assumedPrice ?? line.origin}
          label={ORIGIN_LABELS[line.origin]}
          value={show.dollars(line.cents)}
          note={noteOf(line)}
        />
      ))}
      <FactLine
        label="Charging cost"
        value={show.dollars(working.evCents)}
        note="Each session is rounded to the cent, then added."
      />
    </Panel>
  );
}

function NotCounted({ working }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { leftOut, unloggedMiles, unloggedCharges, skipped } = working;
  const hasList = leftOut > 0 || unloggedMiles > 0 || unloggedCharges > 0;
  if (!hasList && skipped === 0) {
    return null;
  }
  return (
    <Panel title="Not counted">
      {unloggedMiles > 0 && (
        <FactLine
          label="Driving"
          value={`${show.wholeDistance(unloggedMiles, units)} not logged`}
          note="The odometer moved with no drive, so no gas is counted for it."
        />
      )}
      {unloggedCharges > 0 && (
        <FactLine
          label="Charging"
          value={`${show.counted(unloggedCharges, 'charge')} not logged`}
          note="The battery rose with no session, so the savings are too high."
        />
      )}
      {leftOut > 0 && (
        <FactLine label="Left out" value={show.counted(leftOut, 'record')} />
      )}
      {skipped > 0 && (
        <FactLine
          label="Could not be read"
          value={show.counted(skipped, 'record')}
          note="Tessie sent these garbled. An earlier good copy still counts."
        />
      )}
      {hasList && (
        <ActionButton
          mode="outlined"
          onPress={() =>
            navigation.navigate('LeftOut', {
              list: leftOut > 0 ? 'records' : 'gaps',
            })
          }
        >
          See what is not counted
        </ActionButton>
      )}
    </Panel>
  );
}

function Gas({ working }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { milesTimesPrice, substitutedMiles, staleMiles } = working;
  const stale =
    staleMiles > 0
      ? ` For ${show.distance(staleMiles, units)} it is over three weeks old.`
      : '';
  return (
    <Panel title="Gas">
      <FactLine
        label={`Pump prices, ${working.grade}`}
        value={regionNames(working.regions)}
      />
      {substitutedMiles > 0 && (
        <FactLine
          label="At a stand-in price"
          value={show.distance(substitutedMiles, units)}
          note={`A week with no price takes the nearest earlier one, or else the next, or else the US average.${stale}`}
        />
      )}
      {milesTimesPrice !== null && (
        <>
          <FactLine
            label="Miles × pump price"
            value={exactNumber(milesTimesPrice)}
            note="Each week’s miles at that week’s price, added up."
          />
          {working.cars.map(car => (
            <FactLine
              key={car.slot}
              label={car.label}
              value={show.dollars(car.gasCents)}
              note={`÷ ${car.mpg} MPG`}
            />
          ))}
        </>
      )}
      {working.miles > 0 && (
        <ActionButton
          mode="outlined"
          onPress={() => navigation.navigate('Weeks')}
        >
          See it week by week
        </ActionButton>
      )}
    </Panel>
  );
}

function Savings({ working: { blocker, cars, evCents } }) {
  return (
    <Panel title="Savings">
      <Caption>
        Gas less charging. This compares fuel only, in US dollars: not purchase
        price, insurance or upkeep.
      </Caption>
      {blocker ? (
        <Caption variant="bodyMedium">{BLOCKER_REASONS[blocker]}</Caption>
      ) : (
        cars.map(car => (
          <FactLine
            key={car.slot}
            label={`Against ${car.label}`}
            value={<Dollars cents={car.savingsCents} />}
            note={`${show.dollars(car.gasCents)} − ${show.dollars(evCents)}`}
          />
        ))
      )}
    </Panel>
  );
}

export default function Working() {
  const { vehicle } = useVehicleChoice();
  const read = useWorking(vehicle.vin, usePeriodChoice().period);
  return (
    <StackPage title="How this was worked out">
      <WhenRead read={read}>
        {working => (
          <>
            <WorkingScope vehicle={vehicle} working={working} />
            <Driving working={working} />
            <Charging working={working} />
            <NotCounted working={working} />
            <Gas working={working} />
            <Savings working={working} />
          </>
        )}
      </WhenRead>
    </StackPage>
  );
}
