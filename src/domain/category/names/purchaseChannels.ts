import type {Phrase} from './splitCategoryName';

/** A wallet or a way to pay, with its brand: "apple pay", "digital wallets", "сбп". */
const PAYMENT_METHOD =
  /(?:^| )(?:(?:\S+ ?)?(?:pay|пэй)|paypal|venmo|(?:\S+ )?wallets?|contactless|nfc|qr|сбп|смартфоном|телефоном|часами|(?:улыбк|биометри|бесконтактн|токен|стикер)\S*)(?= |$)/;

/** Wording that introduces a channel, whatever the channel is called. */
const CHANNEL_INTRODUCTION =
  /(?:^| )(?:through|thru|via|using|через|при (?:оплате|заказе|бронировании)|с оплатой|за оплату|в сервисе|в разделе|в городе)(?= |$)/;

/** The nouns from which banks form the names of their apps and portals. */
const PORTAL_NOUN =
  /(?:travel|portal|rewards center|website|\bapp|тр[еэ]вел|путешестви|афиш|шопп?инг|портал|приложени|сайт|банк)(?:[аеиуя]х?)?(?= |$)/;

/** A whole qualifier that names a site: "в сбербанк онлайн", "on chase com". */
const ONLINE_BANK = /^(?:в \S+ онлайн|(?:on|at) \S+ com)$/;

/** Whether `phrase` refers to a portal, an app or a payment method. */
export function hasPurchaseChannel(phrase: Phrase): boolean {
  const text = phrase.join(' ');
  return [PAYMENT_METHOD, CHANNEL_INTRODUCTION, PORTAL_NOUN, ONLINE_BANK].some(
    pattern => pattern.test(text),
  );
}

/** Whether `phrase` is a payment method and nothing else: "Apple Pay". */
export function isPaymentMethod(phrase: Phrase): boolean {
  return phrase.join(' ').replace(PAYMENT_METHOD, '') === '';
}
