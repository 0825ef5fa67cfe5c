import type {DisplayMode} from '@domain/settings/settings';
import {useActions, useAppStore} from '@hooks/useAppStore';
import {useMonthSwitcher} from '@hooks/useMonthSwitcher';
import {useSave} from '@hooks/useSave';

export function useCardsScreen() {
  const {updateSettings} = useActions();
  const {runSave} = useSave();
  return {
    hasCards: useAppStore(state => state.cards.length > 0),
    monthSwitcher: useMonthSwitcher(),
    displayMode: useAppStore(state => state.settings.displayMode),
    setDisplayMode: (displayMode: DisplayMode) =>
      runSave(() => updateSettings({displayMode})),
  };
}
