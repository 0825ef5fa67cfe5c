import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {TabParamList} from '../routes';
import {ADD_BUTTON_SIZE, AddButton} from './AddButton';

const TABS: {name: keyof TabParamList; icon: IconName}[] = [
  {name: 'Cards', icon: 'credit-card-multiple'},
  {name: 'BestCard', icon: 'trophy'},
  {name: 'Mcc', icon: 'tag-search'},
  {name: 'Settings', icon: 'cog'},
];

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const selectedTab = state.routeNames[state.index];
  return (
    <View
      style={[
        styles.bar,
        {backgroundColor: colors.brand, paddingBottom: insets.bottom},
      ]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({name, icon}, index) => {
          const label = t(`common.tabs.${name}`);
          const isSelected = selectedTab === name;
          const color = isSelected ? 'accent' : 'onBrandSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[
                styles.tab,
                index === TABS.length / 2 && styles.tabAfterAddButton,
              ]}>
              <View
                style={[
                  styles.pill,
                  isSelected && {backgroundColor: colors.accentOverlay},
                ]}>
                <Icon name={icon} size={22} color={color} />
              </View>
              <Text
                variant="small"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <AddButton isCardsTab={selectedTab === 'Cards'} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the screen show behind the rounded corners.
  bar: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  tabs: {flexDirection: 'row', paddingHorizontal: 4},
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 12,
    paddingBottom: 8,
  },
  tabAfterAddButton: {marginLeft: ADD_BUTTON_SIZE},
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
