import {type Control, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {CardFace} from '@components/molecules/CardFace';
import type {CardFormValues} from '@domain/card/parseCardForm';

export function CardPreview({control}: {control: Control<CardFormValues>}) {
  const {t} = useTranslation();
  const [name, bank, last4, color] = useWatch({
    control,
    name: ['name', 'bank', 'last4', 'color'],
  });
  return (
    <CardFace
      card={{
        name: name.trim() || t('cards.edit.namePlaceholder'),
        bank,
        last4: /^\d{1,4}$/.test(last4) ? last4 : null,
        color,
      }}
    />
  );
}
