import { useNavigation } from '@react-navigation/native';
import ListRow from '@/components/common/ListRow';
import { FUEL_REGIONS } from '@/config/fuelRegions';
import { useRegionsNow } from '@/hooks/savings/useReports';
import { useSettings } from '@/hooks/storage/useOverview';

export default function FuelRegionRow() {
  const navigation = useNavigation();
  const { fuelRegion } = useSettings();
  const regionsNow = useRegionsNow();
  const automatic = `Automatic${regionsNow && `, now ${regionsNow}`}`;
  return (
    <ListRow
      icon="map-marker-radius-outline"
      title="Fuel region"
      detail={fuelRegion === null ? automatic : FUEL_REGIONS[fuelRegion].name}
      onPress={() => navigation.navigate('FuelRegion')}
    />
  );
}
