import merchants from '../../data/merchants.json';
import type {Localized} from '../text/language';

/** A well-known chain or service. */
export interface BundledMerchant {
  name: Localized;
  /** Transliterations, short forms and former names, other than `name`. */
  spellings: string[];
  /** The typical category; a bank may classify a branch differently. */
  categoryKey: string;
}

export const BUNDLED_MERCHANTS: readonly BundledMerchant[] = merchants;
