type List = readonly unknown[];

/**
 * Returns `compute` with its last result cached. The arguments are lists that
 * compare by their elements, so a new list of the same records is a cache hit.
 */
export function memoizeLastCall<Lists extends List[], Result>(
  compute: (...lists: Lists) => Result,
): (...lists: Lists) => Result {
  let lastCall: {lists: List[]; result: Result} | undefined;
  return (...lists) => {
    if (
      !lastCall?.lists.every((list, index) => isSameList(list, lists[index]))
    ) {
      lastCall = {
        lists: lists.map(list => [...list]),
        result: compute(...lists),
      };
    }
    return lastCall.result;
  };
}

function isSameList(first: List, second: List | undefined): boolean {
  return (
    first.length === second?.length &&
    first.every((element, index) => element === second[index])
  );
}
