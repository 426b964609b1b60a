import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { StaleDataBanner } from '../../Components/Fleet/StaleDataBanner';
import { IconButton } from '../../Components/IconButton';
import { AccessBanner } from '../Account/AccessBanner';
import { PasswordReminder } from '../Account/PasswordReminder';

/** Everything that scrolls above the drivers. */
export const FleetListHeader = ({ summary, onSearch }) => {
  const { t } = useTranslation();
  const { data } = summary;

  return (
    <View>
      <AccessBanner style={styles.notice} />
      <StaleDataBanner resource={summary} style={styles.notice} />
      <PasswordReminder style={styles.notice} />
      {data?.counts.total > 0 && (
        <View style={styles.toolbar}>
          <AppText
            role="heading"
            variant="secondaryStrong"
            color="textSecondary"
            style={styles.title}
          >
            {t('fleet.driverCount', { count: data.drivers.length })}
            {' · '}
            {t('common.missionCount', { count: data.counts.total })}
          </AppText>
          <IconButton
            icon="magnify"
            label={t('common.search')}
            onPress={onSearch}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { marginTop: 12 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: 2,
    marginRight: -10,
  },
  title: { flex: 1 },
});
