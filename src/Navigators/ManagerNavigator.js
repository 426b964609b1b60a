import { ChangePasswordScreen } from '../Screens/Account/ChangePasswordScreen';
import { PhotoViewerScreen } from '../Screens/Photo/PhotoViewerScreen';
import { SettingsScreen } from '../Screens/Settings/SettingsScreen';
import { RouteStack } from './RouteStack';
import { RouteTabs } from './RouteTabs';

const TABS = [
  { name: 'Settings', component: SettingsScreen, icon: 'cog-outline' },
];

const ManagerTabs = () => <RouteTabs tabs={TABS} />;

const ROUTES = [
  { name: 'Tabs', component: ManagerTabs },
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    options: { gestureEnabled: false },
  },
  { name: 'ChangePassword', component: ChangePasswordScreen },
];

export const ManagerNavigator = () => <RouteStack routes={ROUTES} />;
