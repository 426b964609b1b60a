import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../Components/Banner';
import { ListRow } from '../../Components/ListRow';
import {
  ERROR_RETRY_COUNT,
  getRemainingBackoffMs,
  isInBackoff,
  isItemRefused,
} from '../../Domain/retryPolicy';
import { useFormatters } from '../../Hooks/useFormatters';
import { useIsItemSending } from '../../Hooks/useSync';

const ATTACHMENT_ICONS = {
  photo: 'camera',
  signature: 'draw',
  voice: 'microphone',
};

function getItemAppearance(t, { collection, record }) {
  switch (collection) {
    case 'statusEvents':
      return {
        icon: 'flag-checkered',
        title: t('syncQueue.titles.status', {
          status: t(`status.${record.to}`),
        }),
      };
    case 'itemScans':
      return {
        icon: 'barcode-scan',
        title: t('syncQueue.titles.scan', {
          item: record.label || record.code,
        }),
      };
    case 'formResponses':
      return { icon: 'clipboard-text', title: t('syncQueue.titles.form') };
    case 'positionFixes':
      return {
        icon: 'map-marker-path',
        title: t('syncQueue.titles.positions', { count: record.fixCount }),
      };
    default:
      return {
        icon: ATTACHMENT_ICONS[record.kind],
        title: t(`syncQueue.titles.${record.kind}`),
      };
  }
}

export const QueueItemRow = ({ item, isOnline, nowMs }) => {
  const { t } = useTranslation();
  const { formatBytes, formatDuration } = useFormatters();
  const isSending = useIsItemSending(item.id);

  const describeProgress = () => {
    if (!isOnline) {
      return t('syncQueue.waitingForSignal');
    }
    if (isSending) {
      return t('syncQueue.sending');
    }
    if (isInBackoff(item)) {
      const delay = formatDuration(getRemainingBackoffMs(item, nowMs));
      return t('syncQueue.nextAttempt', { delay });
    }
    return t('syncQueue.waiting');
  };

  const isError = item.retryCount >= ERROR_RETRY_COUNT;
  const details = compact([
    formatBytes(item.bytes),
    item.retryCount > 0 &&
      t('syncQueue.retryCount', { count: item.retryCount }),
    describeProgress(),
  ]).join(' · ');
  const cause =
    item.errorCode &&
    t([`syncQueue.causes.${item.errorCode}`, 'syncQueue.causes.unexpected']);
  const showsCause = cause && !isError && !isSending;
  const advice = t(
    isItemRefused(item) ? 'syncQueue.advice.report' : 'syncQueue.advice.retry',
  );

  return (
    <View>
      <ListRow
        {...getItemAppearance(t, item)}
        tone={isError ? 'danger' : 'accent'}
        subtitle={showsCause ? `${details}\n${cause}` : details}
      />
      {isError && (
        <Banner
          tone="danger"
          message={`${cause} ${advice}`}
          style={styles.error}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  error: { marginBottom: 14 },
});
