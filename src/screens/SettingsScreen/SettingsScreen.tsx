import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {Column} from '@components/atoms/Column';
import {IconBadge} from '@components/atoms/IconBadge';
import {Panel} from '@components/atoms/Panel';
import {DisplayModeControl} from '@components/molecules/DisplayModeControl';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {RowPanel} from '@components/molecules/RowPanel';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {
  TAB_SCROLL_PROPS,
  TabScreenLayout,
} from '@components/templates/TabScreenLayout';
import {APPEARANCES, LANGUAGE_SETTINGS} from '@domain/settings/settings';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {DeleteAllRow} from './partials/DeleteAllRow';
import {ExportRow} from './partials/ExportRow';
import {ImportRow} from './partials/ImportRow';
import {OptionRow} from './partials/OptionRow';
import {useSettingsScreen} from './useSettingsScreen';

export function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {
    settings,
    hasReminderError,
    updateSettings,
    isDeleting,
    deleteAllData,
  } = useSettingsScreen();
  const {reminder} = settings;

  return (
    <TabScreenLayout title={t('common.tabs.Settings')}>
      <ScrollView {...TAB_SCROLL_PROPS}>
        <Column>
          <SectionHeader title={t('settings.displayMode')} />
          <DisplayModeControl
            value={settings.displayMode}
            onChange={displayMode => updateSettings({displayMode})}
          />
          <RowPanel>
            <OptionRow
              title={t('settings.appearance.title')}
              icon="theme-light-dark"
              values={APPEARANCES}
              selectedValue={settings.appearance}
              getLabel={appearance => t(`settings.appearance.${appearance}`)}
              onSelect={appearance => updateSettings({appearance})}
            />
            <OptionRow
              title={t('settings.language.title')}
              icon="translate"
              values={LANGUAGE_SETTINGS}
              selectedValue={settings.language}
              getLabel={language => t(`settings.language.${language}`)}
              onSelect={language => updateSettings({language})}
            />
            <ListRow
              title={t('widgets.title')}
              leading={<IconBadge icon="widgets" />}
              onPress={() => navigation.navigate('Widgets')}
            />
            <ListRow
              title={t('settings.reminder.title')}
              subtitle={
                hasReminderError ? t('settings.reminder.failed') : undefined
              }
              subtitleColor="error"
              value={
                reminder.isEnabled
                  ? t('settings.reminder.day', {day: reminder.dayOfMonth})
                  : t('settings.reminder.off')
              }
              leading={<IconBadge icon="bell" />}
              onPress={() => navigation.navigate('Reminder')}
            />
          </RowPanel>

          <SectionHeader title={t('settings.data.title')} />
          <RowPanel>
            <ExportRow />
            <ImportRow />
            <DeleteAllRow isDeleting={isDeleting} onConfirm={deleteAllData} />
          </RowPanel>
          <Notice icon="cellphone-lock" message={t('settings.data.newPhone')} />

          <Panel style={styles.about}>
            <ListRow
              title={t('settings.about.title')}
              subtitle={t('settings.about.statement')}
              onPress={() => navigation.navigate('About')}
            />
          </Panel>
        </Column>
      </ScrollView>
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({
  about: {paddingVertical: 8},
});
