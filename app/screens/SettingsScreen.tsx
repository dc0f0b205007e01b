import {Divider} from '../components/common/Divider';
import {ListRow} from '../components/common/ListRow';
import {Screen} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';
import {SegmentedControl} from '../components/common/SegmentedControl';
import {AppLanguageRow} from '../components/settings/AppLanguageRow';
import {LayoutPicker} from '../components/settings/LayoutPicker';
import {SettingsSection} from '../components/settings/SettingsSection';
import {SignOutCard} from '../components/settings/SignOutCard';
import {SubtitleSizePicker} from '../components/settings/SubtitleSizePicker';
import {ToggleSwitch} from '../components/settings/ToggleSwitch';
import {useAppTranslation} from '../hooks/useAppTranslation';
import {useUpdateSettings} from '../hooks/useUpdateSettings';
import {useAppSelector} from '../redux/hooks';
import {MIC_MODES, THEME_MODES} from '../types/settings';

export function SettingsScreen() {
  const t = useAppTranslation('account');
  const settings = useAppSelector(state => state.settings);
  const isScreenReaderEnabled = useAppSelector(
    state => state.device.isScreenReaderEnabled,
  );
  const updateSettings = useUpdateSettings();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <SettingsSection title={t('settings.subtitles')}>
        <SubtitleSizePicker
          value={settings.subtitleSize}
          onChange={subtitleSize => updateSettings({subtitleSize})}
        />
        <Divider />
        <LayoutPicker
          value={settings.layout}
          onChange={layout => updateSettings({layout})}
        />
      </SettingsSection>

      <SettingsSection title={t('settings.conversation')}>
        <ListRow
          icon="mic-outline"
          title={t('settings.micMode')}
          description={
            isScreenReaderEnabled
              ? t('settings.micModeScreenReader')
              : undefined
          }>
          <SegmentedControl
            label={t('settings.micMode')}
            segments={MIC_MODES.map(value => ({
              value,
              label: t(`settings.micModes.${value}`),
            }))}
            value={settings.micMode}
            onChange={micMode => updateSettings({micMode})}
          />
        </ListRow>
        <Divider />
        <ListRow
          hasNarrowControl
          icon="volume-high-outline"
          title={t('settings.autoRead')}
          description={t('settings.autoReadDescription')}>
          <ToggleSwitch
            label={t('settings.autoRead')}
            value={settings.autoRead}
            onChange={autoRead => updateSettings({autoRead})}
          />
        </ListRow>
      </SettingsSection>

      <SettingsSection title={t('settings.app')}>
        <ListRow icon="contrast-outline" title={t('settings.theme')}>
          <SegmentedControl
            label={t('settings.theme')}
            segments={THEME_MODES.map(value => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={settings.theme}
            onChange={theme => updateSettings({theme})}
          />
        </ListRow>
        <Divider />
        <AppLanguageRow
          value={settings.appLanguage}
          onChange={appLanguage => updateSettings({appLanguage})}
        />
      </SettingsSection>

      <SignOutCard />
    </Screen>
  );
}
