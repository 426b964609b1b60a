import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Banner } from '../../Components/Banner';
import { Card } from '../../Components/Card';
import { Chip } from '../../Components/Chip';
import { GradientIcon } from '../../Components/GradientIcon';
import { useFormatters } from '../../Hooks/useFormatters';
import { useSyncStatus } from '../../Hooks/useSync';
import { AccessBanner } from '../Account/AccessBanner';

/** The total of the queued user actions, and whatever holds them up. */
export const QueueSummary = ({ items }) => {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { isOnline, errorCount } = useSyncStatus();

  const count = items.length;
  const size = formatBytes(sumBy(items, 'bytes'));
  const title =
    count > 0
      ? t('sync.pending', { count })
      : t('syncQueue.onlyPositionsTitle');
  const message =
    count > 0
      ? `${t('syncQueue.savedSize', { size })}\n${t('syncQueue.automatic', { count })}`
      : t('syncQueue.onlyPositionsMessage');

  return (
    <View style={styles.summary}>
      <Card style={styles.card}>
        <GradientIcon icon="cloud-upload-outline" />
        <View style={styles.text}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
          {errorCount > 0 && (
            <Chip
              tone="danger"
              icon="alert-circle-outline"
              label={t('syncQueue.errorCount', { count: errorCount })}
              style={styles.chip}
            />
          )}
        </View>
      </Card>
      <AccessBanner />
      {!isOnline && (
        <Banner
          icon="cloud-off-outline"
          title={t('sync.offline')}
          message={t('syncQueue.offlineMessage')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: 12 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  chip: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: 8 },
});
