import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';
import { useTrackingStatus } from '../../Hooks/useTracking';
import { TRACKING_APPEARANCE } from './trackingAppearance';
import { useTrackingAction } from './useTrackingAction';

const BANNERS_BY_STATUS = {
  denied: { tone: 'warning', titleKey: 'tracking.offBanner', hasAction: true },
  // The app's own settings page does not hold the phone's location switch.
  unavailable: {
    tone: 'warning',
    titleKey: 'tracking.offBanner',
    hasAction: false,
  },
  paused: {
    tone: 'accent',
    titleKey: 'tracking.title.paused',
    hasAction: true,
  },
  resumable: {
    tone: 'accent',
    titleKey: 'tracking.title.notShared',
    hasAction: true,
  },
};

/** Says why a driver at work is not tracked, and offers the way back. */
export const TrackingBanner = ({ style }) => {
  const { t } = useTranslation();
  const status = useTrackingStatus();
  const action = useTrackingAction();

  const banner = BANNERS_BY_STATUS[status];
  if (!banner) {
    return null;
  }
  return (
    <Banner
      tone={banner.tone}
      icon={TRACKING_APPEARANCE[status].icon}
      title={t(banner.titleKey)}
      message={t(`tracking.detail.${status}`)}
      action={
        banner.hasAction && { label: action.title, onPress: action.onPress }
      }
      style={style}
    />
  );
};
