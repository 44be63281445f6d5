import { useState } from 'react';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import ChoiceRow from '@/components/common/ChoiceRow';
import EmptyState from '@/components/common/EmptyState';
import FailureText from '@/components/common/FailureText';
import StackPage from '@/components/layout/StackPage';
import { MAX_VEHICLES } from '@/config/constants';
import { VEHICLE_LIMIT } from '@/config/wording';
import useAction from '@/hooks/common/useAction';
import { useIsSetUp, useKnownVehicles } from '@/hooks/storage/useOverview';
import { useSyncNow } from '@/hooks/sync/useSync';
import useSelectVehicles from '@/hooks/vehicles/useSelectVehicles';
import { ExpectedError } from '@/utils/wording/failures';
import { maskedVin } from '@/utils/wording/format';

const describe = ({ year, model, vin, inAccount }) =>
  [
    `${year ?? ''} ${model}`.trim(),
    maskedVin(vin),
    !inAccount && 'not in this account',
  ]
    .filter(Boolean)
    .join(' · ');

function NoVehicles() {
  const syncNow = useSyncNow();
  const { perform, busy, failure } = useAction();

  async function retry() {
    const { problem } = await syncNow();
    if (problem) {
      throw new ExpectedError(problem.message);
    }
  }

  return (
    <EmptyState
      icon="car-off"
      title="No vehicles in this account"
      advice="Add your car in Tessie, then try again."
    >
      <FailureText>{failure}</FailureText>
      <ActionButton busy={busy} onPress={() => perform(retry)}>
        Retry
      </ActionButton>
    </EmptyState>
  );
}

/** An account's only car comes ticked, and so does a new account's first, beside the old ones. */
function tickedAtFirst(vehicles) {
  const selected = vehicles.filter(vehicle => vehicle.selected);
  const needsOne =
    (selected.length > 0 || vehicles.length === 1) &&
    !selected.some(vehicle => vehicle.inAccount);
  const newcomer = needsOne && vehicles.find(vehicle => vehicle.inAccount);
  return [...selected, ...(newcomer ? [newcomer] : [])]
    .slice(0, MAX_VEHICLES)
    .map(vehicle => vehicle.vin);
}

export default function VehiclePicker({ navigation }) {
  const vehicles = useKnownVehicles();
  const isSetUp = useIsSetUp();
  const selectVehicles = useSelectVehicles();
  const { perform, busy, failure } = useAction();
  const [ticked, setTicked] = useState(() => tickedAtFirst(vehicles));
  const [blockedVin, setBlockedVin] = useState(null);
  // A new token may have changed the list since these were ticked.
  const vins = ticked.filter(vin =>
    vehicles.some(vehicle => vehicle.vin === vin),
  );

  function toggle(vin) {
    const next = vins.includes(vin)
      ? vins.filter(other => other !== vin)
      : [...vins, vin];
    setBlockedVin(next.length > MAX_VEHICLES ? vin : null);
    if (next.length <= MAX_VEHICLES) {
      setTicked(next);
    }
  }

  async function save() {
    await selectVehicles(vins);
    if (isSetUp) {
      navigation.popToTop();
    }
  }

  return (
    <StackPage title="Choose vehicles">
      {!vehicles.some(vehicle => vehicle.inAccount) && <NoVehicles />}
      {vehicles.length > 0 && (
        <>
          <Caption variant="bodyMedium">
            {vins.length} chosen, of up to {MAX_VEHICLES}. One that you untick
            later keeps its history.
          </Caption>
          <Panel>
            {vehicles.map(vehicle => (
              <ChoiceRow
                key={vehicle.vin}
                role="checkbox"
                title={vehicle.displayName}
                detail={describe(vehicle)}
                checked={vins.includes(vehicle.vin)}
                onPress={() => toggle(vehicle.vin)}
                refusal={vehicle.vin === blockedVin && VEHICLE_LIMIT}
              />
            ))}
          </Panel>
          <FailureText>{failure}</FailureText>
          <ActionButton
            busy={busy}
            disabled={vins.length === 0}
            onPress={() => perform(save)}
          >
            Save
          </ActionButton>
        </>
      )}
      {!isSetUp && (
        <ActionButton mode="text" onPress={() => navigation.navigate('Keys')}>
          Change keys
        </ActionButton>
      )}
    </StackPage>
  );
}
