import { groups } from 'd3-array';
import { View } from 'react-native';
import Panel from '@/components/cards/Panel';
import ChoiceRow from '@/components/common/ChoiceRow';
import FailureText from '@/components/common/FailureText';
import StackPage from '@/components/layout/StackPage';
import { FUEL_REGIONS } from '@/config/fuelRegions';
import { fuelSeries } from '@/engine/gas/regions';
import useAction from '@/hooks/common/useAction';
import useSettingsEdits from '@/hooks/settings/useSettingsEdits';
import { useSettings } from '@/hooks/storage/useOverview';

const CODES_BY_KIND = groups(
  Object.keys(FUEL_REGIONS),
  code => FUEL_REGIONS[code].kind,
);

export default function FuelRegion({ navigation }) {
  const settings = useSettings();
  const { chooseFuel } = useSettingsEdits();
  const { perform, busy, failure } = useAction();
  const suggested =
    FUEL_REGIONS[fuelSeries({ ...settings, fuelRegion: null }).region];
  const choice = fuelRegion => ({
    checked: settings.fuelRegion === fuelRegion,
    onPress: () =>
      busy ||
      perform(() => chooseFuel({ fuelRegion }).then(() => navigation.goBack())),
  });
  return (
    <StackPage title="Fuel region">
      <FailureText>{failure}</FailureText>
      <Panel>
        <ChoiceRow
          title={`Suggested: ${suggested.name}`}
          detail="Follows where you charge most, worked out on this phone"
          {...choice(null)}
        />
      </Panel>
      {CODES_BY_KIND.map(([kind, codes]) => (
        <Panel key={kind} title={kind}>
          <View>
            {codes.map(code => {
              const { name, states } = FUEL_REGIONS[code];
              return (
                <ChoiceRow
                  key={code}
                  title={name}
                  detail={states.length > 1 && `Best for ${states.join(', ')}`}
                  {...choice(code)}
                />
              );
            })}
          </View>
        </Panel>
      ))}
    </StackPage>
  );
}
