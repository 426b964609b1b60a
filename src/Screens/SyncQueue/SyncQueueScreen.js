import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ActionBar } from '../../Components/ActionBar';
import { Button } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { Screen, ScreenContent } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import {
  useQueueContents,
  useRetryAction,
  useSyncStatus,
} from '../../Hooks/useSync';
import { AccessBanner } from '../Account/AccessBanner';
import { QueueList } from './QueueList';

/** Online, each new fix is queued for a moment, which must not make the empty state flicker. */
function isQueueEmpty({ items, positionHistoryItem }, isOnline) {
  const fixCount = positionHistoryItem?.record.fixCount ?? 0;
  return items.length === 0 && fixCount <= (isOnline ? 1 : 0);
}

export const SyncQueueScreen = () => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const { isOnline } = useSyncStatus();
  const { contents, errorCode } = useQueueContents();
  const retry = useRetryAction();

  const isEmpty = Boolean(contents) && isQueueEmpty(contents, isOnline);

  const renderBody = () => {
    if (errorCode) {
      return (
        <ScreenContent>
          <EmptyState
            icon="cloud-alert"
            tone="warning"
            title={t('failure.title')}
            message={t(`errors.${errorCode}`)}
          />
        </ScreenContent>
      );
    }
    if (isEmpty) {
      return (
        <ScreenContent>
          <AccessBanner />
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('syncQueue.emptyTitle')}
            message={t('syncQueue.emptyMessage')}
          />
        </ScreenContent>
      );
    }
    return contents ? (
      <QueueList contents={contents} isOnline={isOnline} />
    ) : (
      <ActivityIndicator
        aria-label={t('syncQueue.loading')}
        size="large"
        color={colors.accent}
        style={styles.loading}
      />
    );
  };

  return (
    <Screen>
      <ScreenHeader title={t('sync.queueTitle')} />
      {renderBody()}
      {!isEmpty && (
        <ActionBar>
          <Button
            icon="refresh"
            title={t('syncQueue.retryNow')}
            isLoading={retry.isRunning}
            onPress={retry.run}
          />
        </ActionBar>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  loading: { flex: 1 },
});
