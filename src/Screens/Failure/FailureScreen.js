import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../Components/ActionBar';
import { Button } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { Screen, ScreenContent } from '../../Components/Screen';
import { TabHeader } from '../../Components/TabHeader';

/** Shown in place of the whole app when it cannot start or render. */
export const FailureScreen = ({ errorCode, onRetry }) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader overline={t('signIn.tagline')} title={t('common.appName')} />
      <ScreenContent>
        <EmptyState
          icon="wrench"
          tone="warning"
          title={t('failure.title')}
          message={t(`errors.${errorCode}`)}
        />
      </ScreenContent>
      <ActionBar>
        <Button icon="refresh" title={t('common.tryAgain')} onPress={onRetry} />
      </ActionBar>
    </Screen>
  );
};
