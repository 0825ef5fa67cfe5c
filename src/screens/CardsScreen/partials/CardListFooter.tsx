import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {Column} from '@components/atoms/Column';
import {Text} from '@components/atoms/Text';
import {Disclaimer} from '@components/molecules/Disclaimer';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useCopyMonth} from '@hooks/useCopyMonth';

export function CardListFooter() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canReorder = useAppStore(state => state.cards.length > 1);
  const {canCopyToNext, isCopying, copyToNext} = useCopyMonth();
  return (
    <Column>
      {canCopyToNext && (
        <Button
          label={t('common.copy.toNext')}
          icon="calendar-arrow-right"
          variant="secondary"
          isBusy={isCopying}
          onPress={copyToNext}
        />
      )}
      <Button
        label={t('common.addCard')}
        icon="plus"
        variant="secondary"
        onPress={() => navigation.navigate('CardEdit', {})}
      />
      {canReorder && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('cards.list.reorderHint')}
        </Text>
      )}
      <Disclaimer />
    </Column>
  );
}
