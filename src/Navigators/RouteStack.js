import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

/** `routes` are `{ name, component, options }`. The first one is shown first. */
export const RouteStack = ({ routes }) => {
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation, cardStyle: styles.card }}
    >
      {routes.map(route => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});
