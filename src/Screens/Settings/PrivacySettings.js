import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { ListCard } from '../../Components/Card';
import { ListRow } from '../../Components/ListRow';
import { SectionTitle } from '../../Components/SectionTitle';
import { TrackingStatusRow } from '../Tracking/TrackingStatusRow';
import { useTrackingAction } from '../Tracking/useTrackingAction';
import { RightsRow } from '../YourData/RightsRow';

export const PrivacySettings = ({ user }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trackingAction = useTrackingAction();

  return (
    <>
      <SectionTitle>{t('settings.privacy')}</SectionTitle>
      <ListCard>
        <View>
          <TrackingStatusRow />
          {trackingAction && (
            <Button
              isCompact
              variant="secondary"
              style={styles.action}
              {...trackingAction}
            />
          )}
        </View>
        {user.role === 'driver' ? (
          <ListRow
            icon="shield-account-outline"
            title={t('yourData.title')}
            onPress={() => navigation.navigate('YourData')}
          />
        ) : (
          <RightsRow />
        )}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({
  action: { marginBottom: 12 },
});
