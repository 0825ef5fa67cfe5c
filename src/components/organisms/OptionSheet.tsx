import type {ReactNode} from 'react';

import {Icon} from '../atoms/Icon';
import {ListRow} from '../molecules/ListRow';
import {RowList} from '../molecules/RowList';
import {BottomSheet} from './BottomSheet';

interface Option<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue?: Value;
  /** Runs after the sheet has closed. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of mutually exclusive options. */
export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {closeSheet => (
        <RowList>
          {options.map(({value, ...rowProps}) => {
            const isSelected = value === selectedValue;
            return (
              <ListRow
                key={value}
                role="radio"
                aria-checked={isSelected}
                trailing={
                  <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    size={24}
                    color={isSelected ? 'primary' : 'outline'}
                  />
                }
                onPress={() => closeSheet(() => onSelect(value))}
                {...rowProps}
              />
            );
          })}
        </RowList>
      )}
    </BottomSheet>
  );
}
