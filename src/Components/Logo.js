import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightColors } from '../Themes/colors';

export const Logo = ({ size }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={lightColors.paper} />
      <Path
        d="M37 24v15a10 10 0 0 1-20 1"
        fill="none"
        stroke={lightColors.primary}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M33.5 11l19 8.5-19 8.5z"
        fill={lightColors.highlight}
        stroke={lightColors.highlight}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);
