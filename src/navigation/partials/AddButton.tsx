import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {ActionSheet, type SheetAction} from '@components/organisms/ActionSheet';
import {CardPickerSheet} from '@components/organisms/CardPickerSheet';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useOverlay} from '@hooks/useOverlay';
import {radii, shadows} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

export const ADD_BUTTON_SIZE = 56;

/** A screen that needs a card to be chosen first. */
type CardScreen = 'ScreenshotImport' | 'CategoryEdit';

/** The tab bar's "+" and its sheets. */
export function AddButton({isCardsTab}: {isCardsTab: boolean}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useAppNavigation();
  const cards = useAppStore(state => state.cards);
  // The other tabs show the current month, whichever one Cards was left on.
  const month = useAppStore(state =>
    isCardsTab ? state.selectedMonth : state.currentMonth,
  );
  const {overlay, openOverlay, closeOverlay} = useOverlay<
    'actions' | CardScreen
  >();

  function chooseCardFor(screen: CardScreen) {
    const [firstCard] = cards;
    if (firstCard && cards.length === 1) {
      navigation.navigate(screen, {cardId: firstCard.id, month});
    } else {
      openOverlay(screen);
    }
  }

  const categoryActions: SheetAction[] = [
    {
      title: t('common.importFromScreenshot'),
      subtitle: t('common.addSheet.importHint'),
      icon: 'image-search',
      tone: 'accent',
      onPress: () => chooseCardFor('ScreenshotImport'),
    },
    {
      title: t('common.addCategory'),
      subtitle: t('common.addSheet.categoryHint'),
      icon: 'percent',
      onPress: () => chooseCardFor('CategoryEdit'),
    },
  ];
  const cardAction: SheetAction = {
    title: t('common.addCard'),
    subtitle: t('common.addSheet.cardHint'),
    icon: 'credit-card-plus',
    onPress: () => navigation.navigate('CardEdit', {}),
  };
  const sheet =
    cards.length > 0
      ? {
          title: t('common.addSheet.title', {month}),
          actions: [...categoryActions, cardAction],
        }
      : {title: t('common.addSheet.firstCardTitle'), actions: [cardAction]};

  return (
    <>
      <Touchable
        label={t('common.add')}
        onPress={() => openOverlay('actions')}
        style={[styles.button, {backgroundColor: colors.accent}]}>
        <Icon name="plus" size={30} color="brand" />
      </Touchable>
      {overlay === 'actions' && (
        <ActionSheet {...sheet} onClose={closeOverlay} />
      )}
      {overlay !== null && overlay !== 'actions' && (
        <CardPickerSheet
          cards={cards}
          onSelect={cardId => navigation.navigate(overlay, {cardId, month})}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: -14,
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
});
