import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { useEffect } from 'react';
import { useServices, useSessionController } from '../Hooks/useRuntime';
import { useSession } from '../Hooks/useSession';
import { FailureScreen } from '../Screens/Failure/FailureScreen';
import { DriverNavigator } from './DriverNavigator';
import { ManagerNavigator } from './ManagerNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

const NAVIGATORS_BY_ROLE = {
  driver: DriverNavigator,
  manager: ManagerNavigator,
};

export const AppNavigator = () => {
  const { theme } = useTheme();
  const { splashScreen } = useServices();
  const session = useSessionController();
  const { phase, account, startErrorCode } = useSession();

  useEffect(() => {
    if (phase !== 'starting') {
      splashScreen.hide();
    }
  }, [phase, splashScreen]);

  if (phase === 'starting') {
    return null;
  }
  if (phase === 'startFailed') {
    return <FailureScreen errorCode={startErrorCode} onRetry={session.start} />;
  }

  const role = account?.user.role;
  const Navigator = NAVIGATORS_BY_ROLE[role] ?? SignedOutNavigator;
  return (
    <NavigationContainer
      key={role}
      theme={theme.mode === 'dark' ? DarkTheme : DefaultTheme}
    >
      <Navigator />
    </NavigationContainer>
  );
};
