import {Children, type ReactNode} from 'react';

import {Divider} from '../atoms/Divider';

/** Renders `children` with a divider between each pair. */
export function RowList({children}: {children: ReactNode}) {
  return Children.map(Children.toArray(children), (row, index) => (
    <>
      {index > 0 && <Divider />}
      {row}
    </>
  ));
}
