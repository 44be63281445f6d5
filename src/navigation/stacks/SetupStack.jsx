import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useHasKey } from '@/hooks/storage/useOverview';
import Keys from '@/screens/Setup/Keys';
import VehiclePicker from '@/screens/Setup/VehiclePicker';

const Stack = createNativeStackNavigator();

export default function SetupStack() {
  const hasToken = useHasKey().vehicleToken;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasToken && (
        <Stack.Screen name="VehiclePicker" component={VehiclePicker} />
      )}
      <Stack.Screen name={hasToken ? 'Keys' : 'Onboarding'} component={Keys} />
    </Stack.Navigator>
  );
}
