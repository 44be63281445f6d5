import { groups } from 'd3-array';
import { View } from 'react-native';
import Panel from '@/components/cards/Panel';
import ChoiceRow from '@/components/common/ChoiceRow';
import FailureText from '@/components/common/FailureText';
import StackPage from '@/components/layout/StackPage';
import { FUEL_REGIONS } from '@/config/fuelRegions';
import useAction from '@/hooks/common/useAction';
import { useRegionsNow } from '@/hooks/savings/useReports';
import useSettingsEdits from '@/hooks/settings/useSettingsEdits';
import { useSettings } from '@/hooks/storage/useOverview';

const CODES_BY_KIND = groups(
  Object.keys(FUEL_REGIONS),
  code => FUEL_REGIONS[code].kind,
);

export default function FuelRegion({ navigation }) {
  const settings = useSettings();
  const { update } = useSettingsEdits();
  const { perform, busy, failure } = useAction();
  const regionsNow = useRegionsNow();
  const choice = fuelRegion => ({
    checked: settings.fuelRegion === fuelRegion,
    onPress: () =>
      busy ||
      perform(() => update({ fuelRegion }).then(() => navigation.goBack())),
  });
  return (
    <StackPage title="Fuel region">
      <FailureText>{failure}</FailureText>
      <Panel>
        <ChoiceRow
          title="Automatic"
          detail={`Each drive is priced where its car last charged.${regionsNow && ` Now: ${regionsNow}`}`}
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
