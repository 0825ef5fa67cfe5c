import {useEffect} from 'react';
import {Linking} from 'react-native';

import {clampToSelectableMonths, getMonthKey} from '@domain/month/month';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useActions, useServices} from '@hooks/useAppStore';
import {parseDeepLink} from './parseDeepLink';

/** Opens the link that launched the app, and every later one. */
export function useDeepLinks() {
  const navigation = useAppNavigation();
  const {clock} = useServices();
  const {selectMonth} = useActions();

  useEffect(() => {
    function openLink(url: string | null) {
      const link = parseDeepLink(url);
      const currentMonth = getMonthKey(clock.getNow());
      if (link?.screen === 'Cards') {
        selectMonth(currentMonth);
        navigation.navigate('Tabs', {screen: 'Cards'}, {pop: true});
      } else if (link?.screen === 'MonthSetup') {
        const month = clampToSelectableMonths(link.month, currentMonth);
        navigation.navigate('MonthSetup', {month}, {pop: true});
      }
    }

    void Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener('url', ({url}) =>
      openLink(url),
    );
    return () => subscription.remove();
  }, [clock, navigation, selectMonth]);
}
