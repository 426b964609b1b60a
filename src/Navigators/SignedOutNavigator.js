import { ForgotPasswordScreen } from '../Screens/Account/ForgotPasswordScreen';
import { SignInScreen } from '../Screens/SignIn/SignInScreen';
import { RouteStack } from './RouteStack';

const ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'ForgotPassword', component: ForgotPasswordScreen },
];

export const SignedOutNavigator = () => <RouteStack routes={ROUTES} />;
