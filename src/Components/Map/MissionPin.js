import { STATUS_APPEARANCE } from '../../Themes/statusAppearance';
import { AppText } from '../AppText';
import { MapPin } from './MapPin';

/** A numbered pin in its status colour, or in `tone`. */
export const MissionPin = ({
  mission,
  tone = STATUS_APPEARANCE[mission.status].tone,
}) => (
  <MapPin tone={tone}>
    <AppText
      variant="secondaryStrong"
      color="onPrimary"
      maxFontSizeMultiplier={1.2}
    >
      {mission.sequence}
    </AppText>
  </MapPin>
);
