import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { IconCircle } from '../IconCircle';
import { getSyncState, SYNC_APPEARANCE } from './syncState';

/** One kind of proof. Its chip says "Sent" only when all of `records` are. */
export const ProofCard = ({ icon, title, subtitle, records, children }) => {
  const { t } = useTranslation();
  const syncStates = records.map(getSyncState).filter(Boolean);
  const syncState = syncStates.find(state => state !== 'sent') ?? syncStates[0];

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <IconCircle
          icon={icon}
          tone={records.length > 0 ? 'accent' : 'neutral'}
        />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="label" style={styles.title}>
              {title}
            </AppText>
            {syncState && (
              <Chip
                {...SYNC_APPEARANCE[syncState]}
                label={t(`proofs.syncState.${syncState}`)}
              />
            )}
          </View>
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
  },
  title: { flexGrow: 1, flexBasis: 100 },
});
