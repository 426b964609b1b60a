import { makeStyles } from '@rneui/themed';
import { memo } from 'react';
import { View } from 'react-native';
import { RADII } from '../../Themes/metrics';
import { STATUS_APPEARANCE } from '../../Themes/statusAppearance';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { MissionSchedule } from './MissionSchedule';

/** Memoised: keep `onPress` stable. It receives the mission's id. `caption` names its driver. */
export const MissionCard = memo(function MissionCard({
  mission,
  isLate,
  isCurrent = false,
  caption,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable testID="mission-card" onPress={() => onPress(mission.id)}>
      <Card style={[styles.card, isCurrent && styles.currentCard]}>
        <View style={[styles.sequence, isCurrent && styles.currentSequence]}>
          <AppText
            variant="label"
            color={isCurrent ? 'onPrimary' : 'neutral'}
            maxFontSizeMultiplier={1.2}
          >
            {mission.sequence}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="emphasis">{mission.customerName}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {mission.address}
          </AppText>
          {caption && (
            <View style={styles.caption}>
              <Icon name="account" size={18} color="textSecondary" />
              <AppText
                variant="secondaryStrong"

                style={styles.text}
              >
                {caption}
              </AppText>
            </View>
          )}
          <MissionSchedule mission={mission} isLate={isLate} />
          {Boolean(mission.statusReason) && (
            <AppText
              variant="secondaryStrong"
              color={STATUS_APPEARANCE[mission.status].tone}
              numberOfLines={2}
              style={styles.reason}
            >
              {mission.statusReason}
            </AppText>
          )}
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    padding: 14,
  },
  currentCard: { padding: 13, borderWidth: 2, borderColor: colors.accent },
  sequence: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.neutralFill,
  },
  currentSequence: { backgroundColor: colors.primary },
  text: { flex: 1 },
  reason: { marginTop: 6 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 4 },
}));
