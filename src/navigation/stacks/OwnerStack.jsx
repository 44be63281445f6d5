import { createNativeStackNavigator } from '@react-navigation/native-stack';
import useSyncTriggers from '@/hooks/sync/useSyncTriggers';
import { useVehicleChoice } from '@/hooks/view/useView';
import LeftOut from '@/screens/Counting/LeftOut';
import PlacePage from '@/screens/Places/PlacePage';
import ComparisonSet from '@/screens/Savings/ComparisonSet';
import Weeks from '@/screens/Savings/Weeks';
import Working from '@/screens/Savings/Working';
import About from '@/screens/Settings/About';
import ElectricityPrice from '@/screens/Settings/ElectricityPrice';
import FuelRegion from '@/screens/Settings/FuelRegion';
import Settings from '@/screens/Settings/Settings';
import Keys from '@/screens/Setup/Keys';
import PreparingSample from '@/screens/Setup/PreparingSample';
import VehiclePicker from '@/screens/Setup/VehiclePicker';
import OwnerTabs from './OwnerTabs';

const Stack = createNativeStackNavigator();

export default function OwnerStack() {
  useSyncTriggers();
  const { vehicle } = useVehicleChoice();
  if (!vehicle) {
    return <PreparingSample />;
  }
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={OwnerTabs} />
      <Stack.Screen name="Place" component={PlacePage} />
      <Stack.Screen name="Working" component={Working} />
      <Stack.Screen name="Weeks" component={Weeks} />
      <Stack.Screen name="LeftOut" component={LeftOut} />
      <Stack.Screen name="ComparisonSet" component={ComparisonSet} />
      <Stack.Screen name="Settings" component={Settings} />
      <Stack.Screen name="Keys" component={Keys} />
      <Stack.Screen name="VehiclePicker" component={VehiclePicker} />
      <Stack.Screen name="FuelRegion" component={FuelRegion} />
      <Stack.Screen name="ElectricityPrice" component={ElectricityPrice} />
      <Stack.Screen name="About" component={About} />
    </Stack.Navigator>
  );
}
