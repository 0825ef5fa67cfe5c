import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {CategoryRow} from '@components/molecules/CategoryRow';
import {RowList} from '@components/molecules/RowList';
import {ActionSheet} from '@components/organisms/ActionSheet';
import {BottomSheet} from '@components/organisms/BottomSheet';
import {CardPickerSheet} from '@components/organisms/CardPickerSheet';
import {SeriesScopeSheet} from '@components/organisms/SeriesScopeSheet';
import type {CashbackCategory} from '@domain/category/category';
import {countMccCodes} from '@domain/mcc/mccList';
import {useCodeAddition} from '../useCodeAddition';

interface AddCodeButtonProps {
  code: string;
  /** The categories to which `code` can be added. */
  categories: CashbackCategory[];
}

/** "Add to a category" and its sheets. */
export function AddCodeButton({code, categories}: AddCodeButtonProps) {
  const {t} = useTranslation();
  const {
    step,
    cards,
    isSaving,
    startAddition,
    selectCard,
    selectCategory,
    selectMccList,
    saveCategory,
    closeStep,
  } = useCodeAddition(code, categories);

  return (
    <>
      <Button
        label={t('mcc.addCode.action')}
        icon="playlist-plus"
        variant="secondary"
        isBusy={isSaving}
        onPress={startAddition}
      />
      {step?.type === 'card' && (
        <CardPickerSheet
          cards={cards}
          onSelect={selectCard}
          onClose={closeStep}
        />
      )}
      {step?.type === 'category' && (
        <BottomSheet
          title={t('mcc.addCode.chooseCategory', {code})}
          subtitle={cards.find(({id}) => id === step.cardId)?.name}
          onClose={closeStep}>
          {closeSheet => (
            <RowList>
              {categories
                .filter(({cardId}) => cardId === step.cardId)
                .map(category => (
                  <CategoryRow
                    key={category.id}
                    category={category}
                    onPress={() =>
                      closeSheet(() => void selectCategory(category))
                    }
                  />
                ))}
            </RowList>
          )}
        </BottomSheet>
      )}
      {step?.type === 'firstCode' && (
        <ActionSheet
          title={t('mcc.addCode.firstCodeTitle', {name: step.category.name})}
          subtitle={t('mcc.addCode.firstCodeMessage')}
          actions={[
            {
              title: t('mcc.addCode.withTypical'),
              subtitle: t('mcc.addCode.withTypicalHint', {
                count: countMccCodes(step.typicalMccList),
              }),
              icon: 'playlist-check',
              tone: 'accent',
              onPress: () => selectMccList(step.category, step.typicalMccList),
            },
            {
              title: t('mcc.addCode.onlyCode', {code}),
              subtitle: t('mcc.addCode.onlyCodeHint'),
              icon: 'numeric-1-box',
              onPress: () => selectMccList(step.category, step.mccList),
            },
          ]}
          onClose={closeStep}
        />
      )}
      {step?.type === 'scope' && (
        <SeriesScopeSheet
          title={t('categoryEdit.scopeTitle')}
          month={step.editedCategory.month}
          lastMonth={step.lastMonth}
          onSelect={scope =>
            saveCategory(step.editedCategory, scope, step.lastMonth)
          }
          onClose={closeStep}
        />
      )}
    </>
  );
}
