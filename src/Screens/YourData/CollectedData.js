import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner } from '../../Components/Banner';
import { Card, ListCard } from '../../Components/Card';
import { ListRow } from '../../Components/ListRow';
import { useCollectedCounts } from '../../Hooks/useCollectedCounts';
import { formatRetention } from './formatRetention';

const ROWS = [
  {
    icon: 'map-marker-path',
    countKeys: ['positions'],
    retentionField: 'positionRetentionDays',
  },
  {
    icon: 'camera',
    countKeys: ['photo', 'signature'],
    retentionField: 'proofRetentionDays',
  },
  {
    icon: 'clipboard-text',
    countKeys: ['formResponses', 'voice'],
    retentionField: 'proofRetentionDays',
  },
  {
    icon: 'barcode-scan',
    countKeys: ['itemScans', 'statusEvents'],
    retentionField: 'proofRetentionDays',
  },
];

/** Today's counts, each with the employer's retention period. */
export const CollectedData = ({ employer }) => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const { counts, errorCode } = useCollectedCounts();

  if (errorCode) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={t(`errors.${errorCode}`)}
      />
    );
  }
  if (!counts) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator
          aria-label={t('yourData.counting')}
          color={colors.accent}
        />
      </Card>
    );
  }
  return (
    <ListCard>
      {ROWS.map(({ icon, countKeys, retentionField }) => (
        <ListRow
          key={icon}
          icon={icon}
          title={countKeys
            .map(key => t(`yourData.count.${key}`, { count: counts[key] }))
            .join(', ')}
          subtitle={t('yourData.retention', {
            period: formatRetention(t, employer[retentionField]),
          })}
        />
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  loading: { minHeight: 268, justifyContent: 'center' },
});
