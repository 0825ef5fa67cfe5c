import type {ReactNode} from 'react';

import {Panel} from '../atoms/Panel';
import {RowList} from './RowList';

export function RowPanel({children}: {children: ReactNode}) {
  return (
    <Panel>
      <RowList>{children}</RowList>
    </Panel>
  );
}
