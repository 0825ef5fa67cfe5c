import {useTranslation} from 'react-i18next';
import {View, type ViewProps} from 'react-native';

import {Notice} from '@components/molecules/Notice';
import {useMissingCards} from '../useMissingCards';

const MAX_NAMED_CARD_COUNT = 5;

/** Names the cards that the answer cannot consider, since their month is not entered. */
export function MissingCardsNotice({style}: Pick<ViewProps, 'style'>) {
  const {t} = useTranslation();
  const {month, missingCards, openChecklist} = useMissingCards();

  if (missingCards.length === 0) {
    return null;
  }
  const names = missingCards
    .slice(0, MAX_NAMED_CARD_COUNT)
    .map(({name}) => name)
    .join(', ');
  const hiddenCount = missingCards.length - MAX_NAMED_CARD_COUNT;
  return (
    <View style={style}>
      <Notice
        message={t('bestCard.missingCards', {
          count: missingCards.length,
          names:
            hiddenCount > 0
              ? t('bestCard.moreNames', {names, hiddenCount})
              : names,
          month,
        })}
        icon="calendar-alert"
        tone="warning"
        onPress={openChecklist}
      />
    </View>
  );
}
