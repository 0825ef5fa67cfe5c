import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CategoryRow} from '@components/molecules/CategoryRow';
import {MoreActionsButton} from '@components/molecules/MoreActionsButton';
import {ActionSheet, type SheetAction} from '@components/organisms/ActionSheet';
import {DeleteCategoryPrompt} from '@components/organisms/DeleteCategoryPrompt';
import type {CashbackCategory} from '@domain/category/category';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useActions} from '@hooks/useAppStore';
import {useOverlay} from '@hooks/useOverlay';
import {useSave} from '@hooks/useSave';
import {useSeriesEndMonth} from '@hooks/useSeriesEndMonth';

export function EditableCategoryRow({category}: {category: CashbackCategory}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {deleteCategory, setCategoryStatus} = useActions();
  const {runSave} = useSave();
  const {overlay, openOverlay, closeOverlay} = useOverlay<
    'actions' | 'delete'
  >();
  const seriesEndMonth = useSeriesEndMonth(category);
  const {id, cardId, month, name, percent} = category;

  function editCategory() {
    navigation.navigate('CategoryEdit', {cardId, month, categoryId: id});
  }

  const actions: SheetAction[] = [
    {
      title: t('categoryEdit.editTitle'),
      icon: 'pencil',
      onPress: editCategory,
    },
    {
      title: t('categoryEdit.delete'),
      icon: 'trash-can-outline',
      tone: 'error',
      onPress: () => openOverlay('delete'),
    },
  ];
  if (category.status === 'notActivated' || category.status === 'capReached') {
    // A bank activates an offer for its whole term.
    const scope = category.status === 'notActivated' ? 'series' : 'month';
    actions.unshift({
      title: t('cards.detail.markActive'),
      icon: 'check-circle',
      tone: 'accent',
      onPress: () => runSave(() => setCategoryStatus(id, 'active', scope)),
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.category}>
        <CategoryRow
          category={category}
          detail={
            seriesEndMonth &&
            t('common.series.through', {
              month: seriesEndMonth,
              year: dayjs(seriesEndMonth).year(),
            })
          }
          onPress={editCategory}
        />
      </View>
      <MoreActionsButton name={name} onPress={() => openOverlay('actions')} />
      {overlay === 'actions' && (
        <ActionSheet
          title={t('common.categoryRate', {name, percent})}
          actions={actions}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <DeleteCategoryPrompt
          category={category}
          seriesEndMonth={seriesEndMonth}
          onConfirm={scope => runSave(() => deleteCategory(id, scope))}
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  // The menu button's touch target takes the place of the row's end padding.
  category: {flex: 1, marginRight: -16},
});
