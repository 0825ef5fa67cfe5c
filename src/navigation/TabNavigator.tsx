import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {BestCardScreen} from '@screens/BestCardScreen/BestCardScreen';
import {CardsScreen} from '@screens/CardsScreen/CardsScreen';
import {MccScreen} from '@screens/MccScreen/MccScreen';
import {SettingsScreen} from '@screens/SettingsScreen/SettingsScreen';
import {TabBar} from './partials/TabBar';
import type {TabParamList} from './routes';
import {useDeepLinks} from './useDeepLinks';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useDeepLinks();
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Cards" component={CardsScreen} />
      <Tabs.Screen name="BestCard" component={BestCardScreen} />
      <Tabs.Screen name="Mcc" component={MccScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
