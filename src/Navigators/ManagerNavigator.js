import { ChangePasswordScreen } from '../Screens/Account/ChangePasswordScreen';
import { DriverMapScreen } from '../Screens/DriverMap/DriverMapScreen';
import { FleetBoardScreen } from '../Screens/FleetBoard/FleetBoardScreen';
import { CounterMissionsScreen } from '../Screens/FleetMissions/CounterMissionsScreen';
import { DriverMissionsScreen } from '../Screens/FleetMissions/DriverMissionsScreen';
import { MissionReviewScreen } from '../Screens/MissionReview/MissionReviewScreen';
import { PhotoViewerScreen } from '../Screens/Photo/PhotoViewerScreen';
import { SettingsScreen } from '../Screens/Settings/SettingsScreen';
import { RouteStack } from './RouteStack';
import { RouteTabs } from './RouteTabs';

const TABS = [
  {
    name: 'FleetBoard',
    component: FleetBoardScreen,
    icon: 'view-dashboard-outline',
  },
  { name: 'DriverMap', component: DriverMapScreen, icon: 'map-outline' },
  { name: 'Settings', component: SettingsScreen, icon: 'cog-outline' },
];

const ManagerTabs = () => <RouteTabs tabs={TABS} />;

const ROUTES = [
  { name: 'Tabs', component: ManagerTabs },
  { name: 'CounterMissions', component: CounterMissionsScreen },
  { name: 'DriverMissions', component: DriverMissionsScreen },
  { name: 'MissionReview', component: MissionReviewScreen },
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    options: { gestureEnabled: false },
  },
  { name: 'ChangePassword', component: ChangePasswordScreen },
];

export const ManagerNavigator = () => <RouteStack routes={ROUTES} />;
