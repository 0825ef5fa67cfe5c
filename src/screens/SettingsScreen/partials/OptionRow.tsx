import type {IconName} from '@components/atoms/Icon';
import {IconBadge} from '@components/atoms/IconBadge';
import {ListRow} from '@components/molecules/ListRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {useOverlay} from '@hooks/useOverlay';

interface OptionRowProps<Value> {
  title: string;
  icon: IconName;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A setting whose value is chosen in a sheet. */
export function OptionRow<Value extends string>({
  title,
  icon,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: OptionRowProps<Value>) {
  const {overlay, openOverlay, closeOverlay} = useOverlay<'options'>();
  return (
    <>
      <ListRow
        title={title}
        value={getLabel(selectedValue)}
        leading={<IconBadge icon={icon} />}
        onPress={() => openOverlay('options')}
      />
      {overlay && (
        <OptionSheet
          title={title}
          options={values.map(value => ({value, title: getLabel(value)}))}
          selectedValue={selectedValue}
          onSelect={onSelect}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
