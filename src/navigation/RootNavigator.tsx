import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';

import {AboutScreen} from '@screens/AboutScreen/AboutScreen';
import {CardDetailScreen} from '@screens/CardDetailScreen/CardDetailScreen';
import {CardEditScreen} from '@screens/CardEditScreen/CardEditScreen';
import {CategoryEditScreen} from '@screens/CategoryEditScreen/CategoryEditScreen';
import {MccDetailScreen} from '@screens/MccDetailScreen/MccDetailScreen';
import {MerchantEditScreen} from '@screens/MerchantEditScreen/MerchantEditScreen';
import {MonthSetupScreen} from '@screens/MonthSetupScreen/MonthSetupScreen';
import {ReminderScreen} from '@screens/ReminderScreen/ReminderScreen';
import {ScreenshotImportScreen} from '@screens/ScreenshotImportScreen/ScreenshotImportScreen';
import {WidgetsScreen} from '@screens/WidgetsScreen/WidgetsScreen';
import {createNavigationTheme} from '@theme/libraryThemes';
import {useTheme} from '@theme/useTheme';
import type {StackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

// No screen uses a modal presentation, which on iOS would cover toasts and dialogs.
export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CardDetail" component={CardDetailScreen} />
        <Stack.Screen name="CardEdit" component={CardEditScreen} />
        <Stack.Screen name="CategoryEdit" component={CategoryEditScreen} />
        <Stack.Screen
          name="ScreenshotImport"
          component={ScreenshotImportScreen}
        />
        <Stack.Screen name="MonthSetup" component={MonthSetupScreen} />
        <Stack.Screen name="MccDetail" component={MccDetailScreen} />
        <Stack.Screen name="MerchantEdit" component={MerchantEditScreen} />
        <Stack.Screen name="Widgets" component={WidgetsScreen} />
        <Stack.Screen name="Reminder" component={ReminderScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
