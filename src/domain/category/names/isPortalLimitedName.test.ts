import {isPortalLimitedName} from './isPortalLimitedName';

describe('isPortalLimitedName', () => {
  it.each([
    'Супермаркеты в Городе',
    'Авиа в Тревел',
    'Отели на СпасибоТревел',
    'ЖКХ в Сбербанк Онлайн',
    'Заправки в приложении банка',
    'ВТБ Афиша',
    'Hotels through Chase Travel',
    'Hotels (Chase Travel℠)',
  ])('detects the portal in "%s"', name => {
    expect(isPortalLimitedName(name)).toBe(true);
  });

  it.each([
    'На всё по SberPay NFC',
    'На всё за оплату Вжух',
    'Кафе и рестораны по СБП',
    'Оплата телефоном',
    'Groceries with Apple Pay',
    'Digital wallets',
  ])('detects the payment method in "%s"', name => {
    expect(isPortalLimitedName(name)).toBe(true);
  });

  it.each([
    'Рестораны за рубежом',
    'Супермаркеты онлайн',
    'Такси по выходным',
    'Weekend dining',
    'Подписка: Авиабилеты и Отели',
  ])('detects the restriction in "%s"', name => {
    expect(isPortalLimitedName(name)).toBe(true);
  });

  it.each([
    'Travel',
    'Онлайн-кинотеатры',
    'Groceries (in store and online)',
    'Cash back on air travel',
    'Pay TV',
    'App stores',
    'За оплату ЖКХ',
    'Покупки в аптеках',
    'Городской транспорт',
    'Gas stations and PayPal',
  ])('is false for the general category "%s"', name => {
    expect(isPortalLimitedName(name)).toBe(false);
  });

  it.each([
    'Читай-город',
    'АШАН онлайн',
    'Яндекс Путешествия',
    'Gas at Costco',
  ])('is false for the merchant offer "%s"', name => {
    expect(isPortalLimitedName(name)).toBe(false);
  });
});
