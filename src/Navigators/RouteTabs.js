import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../Components/Icon';
import { TYPOGRAPHY } from '../Themes/typography';

const Tabs = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 60;

function createIconRenderer(icon) {
  return ({ focused }) => (
    <Icon name={icon} color={focused ? 'accent' : 'textSecondary'} />
  );
}

/** `tabs` are `{ name, component, icon }`. A tab's label is the `tabs.<name>` translation. */
export const RouteTabs = ({ tabs }) => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const insets = useSafeAreaInsets();

  const screenOptions = {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarAllowFontScaling: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelStyle: TYPOGRAPHY.chip,
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      backgroundColor: colors.card,
      borderTopColor: colors.border,
    },
  };

  return (
    <Tabs.Navigator screenOptions={screenOptions}>
      {tabs.map(({ name, component, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: createIconRenderer(icon),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
};
