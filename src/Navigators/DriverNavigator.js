import { ChangePasswordScreen } from '../Screens/Account/ChangePasswordScreen';
import { BadgeScreen } from '../Screens/Badge/BadgeScreen';
import { FormScreen } from '../Screens/Form/FormScreen';
import { MissionDetailScreen } from '../Screens/MissionDetail/MissionDetailScreen';
import { StoredMissionGuard } from '../Screens/MissionDetail/StoredMissionGuard';
import { NavigationScreen } from '../Screens/Navigation/NavigationScreen';
import { PhotoScreen } from '../Screens/Photo/PhotoScreen';
import { PhotoViewerScreen } from '../Screens/Photo/PhotoViewerScreen';
import { ParcelLookupScreen } from '../Screens/Scanner/ParcelLookupScreen';
import { ScannerScreen } from '../Screens/Scanner/ScannerScreen';
import { SettingsScreen } from '../Screens/Settings/SettingsScreen';
import { SignatureScreen } from '../Screens/Signature/SignatureScreen';
import { SyncQueueScreen } from '../Screens/SyncQueue/SyncQueueScreen';
import { TodayScreen } from '../Screens/Today/TodayScreen';
import { TrackingSheets } from '../Screens/Tracking/TrackingSheets';
import { VoiceNoteScreen } from '../Screens/VoiceNote/VoiceNoteScreen';
import { YourDataScreen } from '../Screens/YourData/YourDataScreen';
import { RouteStack } from './RouteStack';
import { RouteTabs } from './RouteTabs';

const TABS = [
  { name: 'Today', component: TodayScreen, icon: 'format-list-checks' },
  { name: 'ParcelLookup', component: ParcelLookupScreen, icon: 'barcode-scan' },
  { name: 'Badge', component: BadgeScreen, icon: 'badge-account-outline' },
  { name: 'Settings', component: SettingsScreen, icon: 'cog-outline' },
];

const DriverTabs = () => <RouteTabs tabs={TABS} />;

const WITHOUT_BACK_GESTURE = { gestureEnabled: false };

// Each of these takes a `missionId` parameter.
const MISSION_ROUTES = [
  { name: 'MissionDetail', component: MissionDetailScreen },
  {
    name: 'Navigation',
    component: NavigationScreen,
    options: WITHOUT_BACK_GESTURE,
  },
  { name: 'Scanner', component: ScannerScreen },
  { name: 'Photo', component: PhotoScreen },
  { name: 'VoiceNote', component: VoiceNoteScreen },
  { name: 'Form', component: FormScreen },
  {
    name: 'Signature',
    component: SignatureScreen,
    options: WITHOUT_BACK_GESTURE,
  },
];

const renderMissionLayout = ({ route, children }) => (
  <StoredMissionGuard missionId={route.params.missionId}>
    {children}
  </StoredMissionGuard>
);

const ROUTES = [
  { name: 'Tabs', component: DriverTabs },
  ...MISSION_ROUTES.map(route => ({ ...route, layout: renderMissionLayout })),
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    options: WITHOUT_BACK_GESTURE,
  },
  { name: 'SyncQueue', component: SyncQueueScreen },
  { name: 'YourData', component: YourDataScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
];

export const DriverNavigator = () => (
  <>
    <RouteStack routes={ROUTES} />
    <TrackingSheets />
  </>
);
