import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../Components/Card';
import { useNowMs } from '../../Hooks/useNowMs';
import { SCREEN_MARGIN } from '../../Themes/metrics';
import { QueueItemRow } from './QueueItemRow';
import { buildQueueRows } from './queueRows';
import { QueueSectionTitle } from './QueueSectionTitle';
import { QueueSummary } from './QueueSummary';

const COUNTDOWN_INTERVAL_MS = 1000;
// Sent rows leave from the top, and the summary must stay in view.
const SCROLL_ANCHORING = { disabled: true };

export const QueueList = ({ contents, isOnline }) => {
  const nowMs = useNowMs(COUNTDOWN_INTERVAL_MS);
  const rows = useMemo(() => buildQueueRows(contents), [contents]);

  const renderRow = ({ item: row }) =>
    row.type === 'title' ? (
      <QueueSectionTitle missionId={row.missionId} />
    ) : (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <QueueItemRow item={row.item} isOnline={isOnline} nowMs={nowMs} />
      </CardSegment>
    );

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={<QueueSummary items={contents.items} />}
    />
  );
};

const styles = StyleSheet.create({
  list: { padding: SCREEN_MARGIN },
});
