import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Button';
import { BUTTON_WIDTHS, ButtonRow } from '../../Components/ButtonRow';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useIsNarrowScreen } from '../../Hooks/useIsNarrowScreen';
import { useServices } from '../../Hooks/useRuntime';
import { TrackingLinkButton } from './TrackingLinkButton';

const BUTTON_PROPS = {
  isCompact: true,
  variant: 'secondary',
  style: BUTTON_WIDTHS.narrow,
};

export const ContactActions = ({ mission }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linking } = useServices();
  const showsIcons = !useIsNarrowScreen();
  const callCustomer = useAsyncAction(() =>
    linking.openPhoneNumber(mission.customerPhone),
  );

  return (
    <ButtonRow>
      <Button
        {...BUTTON_PROPS}
        icon={showsIcons && 'navigation-variant'}
        title={t('mission.navigate')}
        onPress={() =>
          navigation.navigate('Navigation', { missionId: mission.id })
        }
      />
      {mission.customerPhone && (
        <Button
          {...BUTTON_PROPS}
          icon={showsIcons && 'phone'}
          title={t('mission.call')}
          onPress={callCustomer.run}
        />
      )}
      <TrackingLinkButton
        {...BUTTON_PROPS}
        icon={showsIcons && 'share-variant'}
        mission={mission}
      />
    </ButtonRow>
  );
};
