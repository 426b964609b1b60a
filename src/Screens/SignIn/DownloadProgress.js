import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { ProgressBar } from '../../Components/ProgressBar';
import { RADII } from '../../Themes/metrics';

export const DownloadProgress = ({ downloadedCount, totalCount }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="secondaryStrong" color="accent">
          {t('signIn.downloading')}
        </AppText>
        {totalCount !== null && (
          <AppText variant="secondaryStrong" color="accent">
            {t('signIn.missionProgress', {
              downloadedCount,
              count: totalCount,
            })}
          </AppText>
        )}
      </View>
      <ProgressBar
        label={t('signIn.downloading')}
        value={downloadedCount}
        total={totalCount ?? 0}
        trackColor="card"
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: 10,
    padding: 16,
    borderRadius: RADII.control,
    backgroundColor: colors.accentFill,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
}));
