import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../Hooks/useFormatters';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { StatusChip } from '../StatusChip';

/** The time slot, the late flag and the status of a mission. */
export const MissionSchedule = ({ mission, isLate }) => {
  const { t } = useTranslation();
  const { formatSlot } = useFormatters();
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.slot}>
        {formatSlot(mission)}
      </AppText>
      <View style={styles.chips}>
        {isLate && (
          <Chip
            tone="danger"
            icon="clock-alert-outline"
            label={t('status.late')}
          />
        )}
        <StatusChip status={mission.status} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: 8,
  },
  slot: { flexGrow: 1, fontSize: 15 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
});
