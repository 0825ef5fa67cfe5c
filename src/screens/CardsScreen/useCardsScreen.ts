import type {DisplayMode} from '@domain/settings/settings';
import {useActions, useAppStore} from '@hooks/useAppStore';
import {useMonthSwitcher} from '@hooks/useMonthSwitcher';
import {useSave} from '@hooks/useSave';
import {useCardOrder} from './useCardOrder';

export function useCardsScreen() {
  const {updateSettings} = useActions();
  const {runSave} = useSave();
  return {
    ...useCardOrder(),
    monthSwitcher: useMonthSwitcher(),
    displayMode: useAppStore(state => state.settings.displayMode),
    setDisplayMode: (displayMode: DisplayMode) =>
      runSave(() => updateSettings({displayMode})),
  };
}
