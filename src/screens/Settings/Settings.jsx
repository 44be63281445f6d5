import { useState } from 'react';
import Panel from '@/components/cards/Panel';
import FailureText from '@/components/common/FailureText';
import ListRow from '@/components/common/ListRow';
import RadioGroup from '@/components/common/RadioGroup';
import StackPage from '@/components/layout/StackPage';
import { FUEL_GRADES, TYPICAL_FAST_PRICE } from '@/config/constants';
import useAction from '@/hooks/common/useAction';
import useSettingsEdits from '@/hooks/settings/useSettingsEdits';
import {
  useComparisonCars,
  useHasKey,
  useSettings,
} from '@/hooks/storage/useOverview';
import { useIsSample } from '@/hooks/storage/useStorage';
import { useVehicleChoice } from '@/hooks/view/useView';
import BackupPanel from '@/screens/Backup/BackupPanel';
import EraseDialog from '@/screens/Backup/EraseDialog';
import { counted, kwhPrice } from '@/utils/wording/format';
import FuelRegionRow from './FuelRegionRow';
import TipSheet from './TipSheet';

const UNITS = { mi: 'Miles', km: 'Kilometers' };

const savedOrNot = isSaved => (isSaved ? 'saved' : 'not set');

export default function Settings({ navigation }) {
  const settings = useSettings();
  const hasKey = useHasKey();
  const cars = useComparisonCars();
  const { vehicles } = useVehicleChoice();
  const isSample = useIsSample();
  const { update, chooseFuel, rereadHistory } = useSettingsEdits();
  const { perform, failure } = useAction();
  const [overlay, setOverlay] = useState(null);
  const isAutomatic = settings.defaultKwhPrice === null;
  const usualFastPrice = isAutomatic
    ? `Automatic, ${kwhPrice(TYPICAL_FAST_PRICE)}`
    : 'Same as the default';
  const open = (screen, params) => () => navigation.navigate(screen, params);

  return (
    <StackPage title="Settings">
      <FailureText>{failure}</FailureText>
      <Panel flush title="Prices">
        <ListRow
          icon="map-marker-outline"
          title="Places and rates"
          detail="What you pay at home, at work and elsewhere"
          onPress={() =>
            navigation.popTo('Tabs', {
              screen: 'Charges',
              params: { view: 'places' },
            })
          }
        />
        <ListRow
          icon="flash-outline"
          title="Default electricity price"
          detail={
            isAutomatic
              ? 'Automatic, your state’s average'
              : kwhPrice(settings.defaultKwhPrice)
          }
          onPress={open('ElectricityPrice', { price: 'default' })}
        />
        <ListRow
          icon="lightning-bolt"
          title="Fast-charging price"
          detail={
            settings.fastKwhPrice === null
              ? usualFastPrice
              : kwhPrice(settings.fastKwhPrice)
          }
          onPress={open('ElectricityPrice', { price: 'fast' })}
        />
        <FuelRegionRow />
        <ListRow
          icon="car-multiple"
          title="Comparison Set"
          detail={counted(cars.length, 'gas car')}
          onPress={open('ComparisonSet')}
        />
      </Panel>
      <Panel title="Fuel grade">
        <RadioGroup
          label="Fuel grade"
          choices={FUEL_GRADES}
          value={settings.fuelGrade}
          onChange={fuelGrade => perform(() => chooseFuel({ fuelGrade }))}
        />
      </Panel>
      <Panel title="Units">
        <RadioGroup
          label="Units"
          choices={UNITS}
          value={settings.units}
          onChange={units => perform(() => update({ units }))}
        />
      </Panel>
      <BackupPanel />
      <Panel flush title="Your data">
        {!isSample && (
          <ListRow
            icon="key-outline"
            title="Keys"
            detail={`Tessie token ${savedOrNot(hasKey.vehicleToken)}, EIA key ${savedOrNot(hasKey.fuelKey)}`}
            onPress={open('Keys')}
          />
        )}
        <ListRow
          icon="car-electric"
          title="Vehicles"
          detail={vehicles.map(vehicle => vehicle.displayName).join(', ')}
          onPress={open('VehiclePicker')}
        />
        <ListRow
          icon="history"
          title="Re-read all history"
          detail="Picks up old records that changed. Your edits stay."
          onPress={() =>
            perform(() => rereadHistory().then(() => navigation.goBack()))
          }
        />
        <ListRow
          alert
          icon="delete-outline"
          title="Delete all data"
          onPress={() => setOverlay('erase')}
        />
      </Panel>
      <Panel flush>
        <ListRow
          icon="heart-outline"
          title="Support the app"
          onPress={() => setOverlay('tip')}
        />
        <ListRow
          icon="information-outline"
          title="About"
          onPress={open('About')}
        />
      </Panel>
      {overlay === 'tip' && <TipSheet onClose={() => setOverlay(null)} />}
      {overlay === 'erase' && <EraseDialog onCancel={() => setOverlay(null)} />}
    </StackPage>
  );
}
