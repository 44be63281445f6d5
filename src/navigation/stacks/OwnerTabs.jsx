import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Icon, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Touchable from '@/components/common/Touchable';
import TabFrame from '@/components/layout/TabFrame';
import useFollowToday from '@/hooks/view/useFollowToday';
import ExportButton from '@/screens/Backup/ExportButton';
import ChargeList from '@/screens/Charges/ChargeList';
import Dashboard from '@/screens/Dashboard/Dashboard';
import DriveList from '@/screens/Drives/DriveList';
import GpsRoutes from '@/screens/Routes/GpsRoutes';
import CostsAndSavings from '@/screens/Savings/CostsAndSavings';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 56;

const TABS = {
  Dashboard: {
    component: Dashboard,
    icon: 'view-dashboard-outline',
    title: 'Dashboard',
  },
  Savings: {
    component: CostsAndSavings,
    icon: 'chart-line',
    title: 'Costs & Savings',
  },
  Routes: { component: GpsRoutes, icon: 'map-outline', title: 'GPS Routes' },
  Drives: { component: DriveList, icon: 'steering', title: 'Drives' },
  Charges: { component: ChargeList, icon: 'ev-station', title: 'Charges' },
};

const SCREENS = Object.entries(TABS).map(([name, { component, icon }]) => (
  <Tabs.Screen
    key={name}
    name={name}
    component={component}
    options={{
      tabBarAccessibilityLabel: `${name} tab`,
      tabBarIcon: ({ color }) => <Icon source={icon} color={color} size={24} />,
    }}
  />
));

function framed({ state, children }) {
  const { name, params } = state.routes[state.index];
  // Both stay mounted, so an export that fails after a change of tab still says so.
  const exportButtons = (
    <>
      <ExportButton kind="drives" isOffered={name === 'Drives'} />
      <ExportButton
        kind="charges"
        filter={{ estimated: params?.view === 'estimated' }}
        isOffered={name === 'Charges'}
      />
    </>
  );
  return (
    <TabFrame
      title={TABS[name].title}
      hasPeriod={name !== 'Routes'}
      action={exportButtons}
    >
      {children}
    </TabFrame>
  );
}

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
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      backBehavior="history"
      layout={framed}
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
      {SCREENS}
    </Tabs.Navigator>
  );
}
