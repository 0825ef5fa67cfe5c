import {useTranslation} from 'react-i18next';

import {CardSwatch} from '@components/atoms/CardSwatch';
import {Column} from '@components/atoms/Column';
import {getCategoryIconName} from '@components/atoms/Icon';
import {IconBadge} from '@components/atoms/IconBadge';
import {Panel} from '@components/atoms/Panel';
import {PercentText} from '@components/atoms/PercentText';
import {Disclaimer} from '@components/molecules/Disclaimer';
import {ListRow} from '@components/molecules/ListRow';
import {ActionSheet, type SheetAction} from '@components/organisms/ActionSheet';
import {listPurchaseCategories} from '@domain/category/listPurchaseCategories';
import type {Match} from '@domain/ranking/match';
import {createCategoryKinds} from '@domain/ranking/purchaseKind';
import {useOverlay} from '@hooks/useOverlay';
import type {Search} from '@hooks/useSearch';
import {joinDetails} from '@i18n/descriptions';
import {describeCardRate} from '@i18n/rankingDescriptions';
import {useLanguage} from '@i18n/useLanguage';

interface RateTileFooterProps {
  baseRate: Match | null;
  onSelect: (search: Search) => void;
}

/** Covers the purchases that have no tile: the best base rate, and a category picker. */
export function RateTileFooter({baseRate, onSelect}: RateTileFooterProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {overlay, openOverlay, closeOverlay} = useOverlay<'categories'>();

  function listCategoryActions(): SheetAction[] {
    return listPurchaseCategories(language)
      .filter(category => category.isSuggested)
      .map(category => ({
        title: category.name[language],
        icon: getCategoryIconName(category.icon),
        onPress: () =>
          onSelect({
            query: category.name[language],
            kind: createCategoryKinds([category.key])[0],
          }),
      }));
  }

  return (
    <Column>
      {baseRate && (
        <Panel>
          <ListRow
            title={t('bestCard.everythingElse')}
            subtitle={baseRate.card.name}
            accessibilityLabel={joinDetails(
              t('bestCard.everythingElse'),
              describeCardRate(baseRate, t),
            )}
            leading={<CardSwatch color={baseRate.card.color} width={36} />}
            trailing={<PercentText percent={baseRate.category.percent} />}
            onPress={() => onSelect({query: baseRate.category.name})}
          />
        </Panel>
      )}
      <Panel>
        <ListRow
          title={t('bestCard.allCategories')}
          subtitle={t('bestCard.allCategoriesHint')}
          leading={<IconBadge icon="view-grid" />}
          onPress={() => openOverlay('categories')}
        />
      </Panel>
      <Disclaimer />
      {overlay === 'categories' && (
        <ActionSheet
          title={t('bestCard.allCategories')}
          actions={listCategoryActions()}
          onClose={closeOverlay}
        />
      )}
    </Column>
  );
}
