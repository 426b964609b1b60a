import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Chip } from '../../Components/Chip';
import { SectionTitle } from '../../Components/SectionTitle';
import { useMission } from '../../Hooks/useMissions';

/** `missionId` is null for the position history. */
export const QueueSectionTitle = ({ missionId }) => {
  const { t } = useTranslation();
  const { sequence, customerName, deleted } = useMission(missionId) ?? {};

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <SectionTitle style={styles.title}>
          {missionId
            ? t('syncQueue.mission', { sequence, customerName })
            : t('syncQueue.location')}
        </SectionTitle>
        {deleted && (
          <Chip
            tone="warning"
            icon="calendar-remove"
            label={t('syncQueue.removed')}
          />
        )}
      </View>
      {deleted && (
        <AppText variant="secondary" color="textSecondary">
          {t('syncQueue.removedHint')}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 2, paddingTop: 16, paddingBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, marginTop: 0 },
});
