import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';
import { useTrackingStatus } from '../../Hooks/useTracking';
import { TRACKING_APPEARANCE } from './trackingAppearance';
import { useTrackingAction } from './useTrackingAction';

const OFF_BANNER = { tone: 'warning', titleKey: 'tracking.offBanner' };

const BANNERS_BY_STATUS = {
  denied: OFF_BANNER,
  unavailable: OFF_BANNER,
  paused: { tone: 'accent', titleKey: 'tracking.title.paused' },
  resumable: { tone: 'accent', titleKey: 'tracking.title.notShared' },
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
      action={{ label: action.title, onPress: action.onPress }}
      style={style}
    />
  );
};
