import { useTheme } from '@rneui/themed';
import countBy from 'lodash/countBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { EmptyState } from '../../Components/EmptyState';
import { useServices } from '../../Hooks/useRuntime';
import { useSyncStatus } from '../../Hooks/useSync';
import { RADII } from '../../Themes/metrics';
import { STATUS_APPEARANCE } from '../../Themes/statusAppearance';

function getMessageKey({ pendingCount, sendsInBackground }) {
  if (pendingCount === 0) {
    return 'summary.allSent';
  }
  return sendsInBackground ? 'summary.pending' : 'summary.pendingKeepOpen';
}

export const DaySummary = ({ missions, style }) => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const { pendingCount } = useSyncStatus();
  const sendsInBackground = useServices().foregroundService.isSupported;
  const countsByStatus = countBy(missions, 'status');

  const renderCounter = status => {
    const count = countsByStatus[status] ?? 0;
    const tone = count > 0 ? STATUS_APPEARANCE[status].tone : 'neutral';
    return (
      <View
        key={status}
        style={[styles.counter, { backgroundColor: colors[`${tone}Fill`] }]}
      >
        <AppText variant="display" color={tone}>
          {count}
        </AppText>
        <AppText variant="chip" color={tone}>
          {t(`summary.${status}`, { count })}
        </AppText>
      </View>
    );
  };

  return (
    <Card style={[styles.card, style]}>
      <EmptyState
        icon="flag-checkered"
        tone="success"
        title={t('summary.title')}
        message={t(getMessageKey({ pendingCount, sendsInBackground }), {
          count: pendingCount,
        })}
      >
        <View style={styles.counters}>
          {['completed', 'partial', 'failed'].map(renderCounter)}
        </View>
      </EmptyState>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  counters: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  counter: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingVertical: 12,
    borderRadius: RADII.control,
  },
});
