import {useTranslation} from 'react-i18next';

import {ProgressBar} from '@components/atoms/ProgressBar';
import {Text} from '@components/atoms/Text';
import {HeroPanel} from '@components/molecules/HeroPanel';

interface SetupProgressProps {
  readyCount: number;
  cardCount: number;
}

export function SetupProgress({readyCount, cardCount}: SetupProgressProps) {
  const {t} = useTranslation();
  const title = t(
    readyCount === cardCount ? 'routine.allReady' : 'routine.cardsReady',
  );
  return (
    <HeroPanel overline={title}>
      <Text variant="display" color="onBrand">
        {readyCount}
        <Text variant="title" color="onBrand">
          {' '}
          {t('routine.ofTotal', {total: cardCount})}
        </Text>
      </Text>
      <ProgressBar label={title} value={readyCount} maxValue={cardCount} />
    </HeroPanel>
  );
}
