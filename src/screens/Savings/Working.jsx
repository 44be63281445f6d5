import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import FactLine from '@/components/common/FactLine';
import WhenRead from '@/components/common/WhenRead';
import StackPage from '@/components/layout/StackPage';
import { BLOCKER_REASONS } from '@/config/wording';
import { useWorking } from '@/hooks/savings/useReports';
import { useSettings, useUnits } from '@/hooks/storage/useOverview';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import * as show from '@/utils/format';

const ORIGIN_LABELS = {
  override: 'Costs that you typed',
  rate: 'At your rates',
  source: 'From Tessie',
  estimated: 'Estimated',
};

function Driving({ working }) {
  const units = useUnits();
  return (
    <Panel title="Driving">
      <FactLine
        label="Distance"
        value={show.distance(working.miles, units)}
        note={show.counted(working.drives, 'drive')}
      />
      {working.unloggedMiles > 0 && (
        <FactLine
          label="Odometer gaps"
          value={`${show.wholeDistance(working.unloggedMiles, units)} not logged`}
          note="No drive covers this distance, so no gas is counted for it."
        />
      )}
      {working.skipped > 0 && (
        <FactLine
          label="Could not be read"
          value={show.counted(working.skipped, 'record')}
          note="Tessie sent these malformed. An earlier good copy still counts."
        />
      )}
    </Panel>
  );
}

function Charging({ working }) {
  const { defaultKwhPrice } = useSettings();
  const lines = Object.keys(ORIGIN_LABELS).flatMap(name =>
    working.origins.filter(({ origin }) => origin === name),
  );
  const basis = origin =>
    origin === 'estimated'
      ? `, energy added × ${show.kwhPrice(defaultKwhPrice)}`
      : '';
  return (
    <Panel title="Charging">
      {lines.map(({ origin, sessions, cents }) => (
        <FactLine
          key={origin}
          label={ORIGIN_LABELS[origin]}
          value={show.dollars(cents)}
          note={show.counted(sessions, 'session') + basis(origin)}
        />
      ))}
      {working.freeSessions > 0 && (
        <FactLine
          label="Free by Tessie’s word"
          value={show.counted(working.freeSessions, 'session')}
          note="Supercharging that Tessie bills at $0. If you paid, override its cost."
        />
      )}
      <FactLine
        label="EV cost"
        value={show.dollars(working.evCents)}
        note="Each session is rounded to the cent, then added."
      />
    </Panel>
  );
}

function Gas({ working }) {
  const units = useUnits();
  return (
    <Panel title="Gas">
      <FactLine label="Pump prices" value={show.seriesName(working.series)} />
      {working.blocker && <Caption>{BLOCKER_REASONS[working.blocker]}</Caption>}
      {working.averagePumpPrice !== null && (
        <FactLine
          label="Average pump price"
          value={show.pumpPrice(working.averagePumpPrice)}
          note="Each drive takes its own week’s price. This is their average by distance, rounded."
        />
      )}
      {working.substitutedMiles > 0 && (
        <FactLine
          label="Priced from another week"
          value={show.distance(working.substitutedMiles, units)}
          note="Its own week has no price yet, so the nearest earlier one is used, or else the next."
        />
      )}
      {working.cars.map(car => (
        <FactLine
          key={car.slot}
          label={car.label}
          value={show.dollars(car.gasCents)}
          note={`${show.distance(working.miles, 'mi')} ÷ ${car.mpg} MPG = ${show.gallons(car.gallons)}`}
        />
      ))}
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
            <Caption variant="bodyMedium">
              {vehicle.displayName}, {show.dateRange(working.period.range)}
            </Caption>
            <Driving working={working} />
            <Charging working={working} />
            <Gas working={working} />
            <Caption>
              Savings are gas cost less EV cost. This compares fuel only, in US
              dollars: not purchase price, insurance or upkeep.
            </Caption>
          </>
        )}
      </WhenRead>
    </StackPage>
  );
}
