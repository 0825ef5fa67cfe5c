import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {Text} from '@components/atoms/Text';
import {TextButton} from '@components/atoms/TextButton';
import {CardFace} from '@components/molecules/CardFace';
import {EmptyMonthPanel} from '@components/molecules/EmptyMonthPanel';
import {RowPanel} from '@components/molecules/RowPanel';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {MonthSwitcher} from '@components/organisms/MonthSwitcher';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {StackScreenProps} from '@navigation/routes';
import {EditableCategoryRow} from './partials/EditableCategoryRow';
import {useCardDetailScreen} from './useCardDetailScreen';

/** A longer name would fill the header, and the card's face already shows it. */
const MAX_TITLE_LENGTH = 20;

export function CardDetailScreen({
  navigation,
  route,
}: StackScreenProps<'CardDetail'>) {
  const {t} = useTranslation();
  const {cardId} = route.params;
  const {card, categories, monthSwitcher, monthCopy} =
    useCardDetailScreen(cardId);
  const {month} = monthSwitcher;

  if (!card) {
    return null;
  }
  return (
    <StackScreenLayout
      title={
        card.name.length > MAX_TITLE_LENGTH
          ? t('cards.detail.title')
          : card.name
      }
      headerAction={
        <TextButton
          label={t('cards.detail.edit')}
          onPress={() => navigation.navigate('CardEdit', {cardId})}
        />
      }
      onBack={() => navigation.goBack()}>
      <CardFace card={card} />
      {card.note !== null && (
        <Text variant="caption" color="textSecondary">
          {card.note}
        </Text>
      )}
      <SectionHeader
        title={t('cards.detail.categories')}
        variant="heading"
        accessory={<MonthSwitcher {...monthSwitcher} />}
      />
      {monthCopy.isMonthEmpty ? (
        <EmptyMonthPanel
          canCopyFromPrevious={monthCopy.canCopyFromPrevious}
          isCopying={monthCopy.isCopying}
          onCopyFromPrevious={monthCopy.copyFromPrevious}
        />
      ) : (
        <RowPanel>
          {categories.map(category => (
            <EditableCategoryRow key={category.id} category={category} />
          ))}
        </RowPanel>
      )}
      <Button
        label={t('common.importFromScreenshot')}
        icon="image-search"
        onPress={() => navigation.navigate('ScreenshotImport', {cardId, month})}
      />
      <Button
        label={t('common.addCategory')}
        icon="plus"
        variant="secondary"
        onPress={() => navigation.navigate('CategoryEdit', {cardId, month})}
      />
      {monthCopy.canCopyToNext && (
        <TextButton
          label={t('common.copy.toNext')}
          icon="calendar-arrow-right"
          onPress={monthCopy.copyToNext}
        />
      )}
    </StackScreenLayout>
  );
}
