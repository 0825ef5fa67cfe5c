import type {Tone} from '@theme/colors';
import type {IconName} from '../atoms/Icon';
import {IconBadge} from '../atoms/IconBadge';
import {ListRow} from '../molecules/ListRow';
import {RowList} from '../molecules/RowList';
import {BottomSheet} from './BottomSheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  /** Runs after the sheet has closed, so it may open another. */
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({actions, ...sheetProps}: ActionSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      {closeSheet => (
        <RowList>
          {actions.map(({title, subtitle, icon, tone, onPress}) => (
            <ListRow
              key={title}
              title={title}
              titleColor={tone === 'error' ? 'error' : 'text'}
              subtitle={subtitle}
              leading={<IconBadge icon={icon} tone={tone} />}
              onPress={() => closeSheet(onPress)}
            />
          ))}
        </RowList>
      )}
    </BottomSheet>
  );
}
