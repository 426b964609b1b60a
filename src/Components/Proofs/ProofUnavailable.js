import { ActionBar } from '../ActionBar';
import { EmptyState } from '../EmptyState';
import { Screen, ScreenContent } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

/** A whole screen that explains why a proof cannot be captured. `children` are its buttons. */
export const ProofUnavailable = ({
  screenTitle,
  icon,
  title,
  message,
  children,
}) => (
  <Screen>
    <ScreenHeader title={screenTitle} />
    <ScreenContent>
      <EmptyState icon={icon} tone="warning" title={title} message={message} />
    </ScreenContent>
    {children && <ActionBar>{children}</ActionBar>}
  </Screen>
);
