import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Icon, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Touchable from '@/components/common/Touchable';
import useTipSettling from '@/hooks/tips/useTipSettling';
import useFollowToday from '@/hooks/view/useFollowToday';
import ChargeList from '@/screens/Charges/ChargeList';
import Dashboard from '@/screens/Dashboard/Dashboard';
import DriveList from '@/screens/Drives/DriveList';
import GpsRoutes from '@/screens/Routes/GpsRoutes';
import CostsAndSavings from '@/screens/Savings/CostsAndSavings';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 56;

const tab = (name, component, icon) => ({
  name,
  component,
  options: {
    tabBarAccessibilityLabel: `${name} tab`,
    tabBarIcon: ({ color }) => <Icon source={icon} color={color} size={24} />,
  },
});

const TABS = [
  tab('Dashboard', Dashboard, 'view-dashboard-outline'),
  tab('Savings', CostsAndSavings, 'chart-line'),
  tab('Routes', GpsRoutes, 'map-outline'),
  tab('Drives', DriveList, 'steering'),
  tab('Charges', ChargeList, 'ev-station'),
];

// The bar is often what lies under a sheet's last button.
const tabButton = ({ onPress, style, children, role, ...props }) => (
  <Touchable
    accessibilityRole={role}
    aria-label={props['aria-label']}
    aria-selected={props['aria-selected']}
    onPress={onPress}
    style={style}
  >
    {children}
  </Touchable>
);

export default function OwnerTabs() {
  useFollowToday();
  useTipSettling();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        // The Google map must not exist until the Routes tab is opened.
        lazy: true,
        tabBarButton: tabButton,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(screen => (
        <Tabs.Screen key={screen.name} {...screen} />
      ))}
    </Tabs.Navigator>
  );
}
