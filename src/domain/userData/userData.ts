import type {Card} from '../card/card';
import type {CashbackCategory} from '../category/category';
import type {Merchant} from '../merchant/merchant';

/** Everything the user entered. A change keeps the identity of what it leaves alone. */
export interface UserData {
  cards: Card[];
  categories: CashbackCategory[];
  merchants: Merchant[];
}

export const EMPTY_USER_DATA: UserData = {
  cards: [],
  categories: [],
  merchants: [],
};

/** The impure inputs of a change function. */
export interface ChangeContext {
  createId: () => string;
  /** The time of the change, in ISO 8601. */
  timestamp: string;
}

/** The next data, and what the change reports to its caller. */
export interface Change<Result> {
  data: UserData;
  result: Result;
}
