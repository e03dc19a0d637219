import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { APPEARANCES, LANGUAGE_SETTINGS, updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { ListGroup, ListRow, OptionSheet } from '../ui';

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appearance, language } = useSettingsStore();
  const [openSheet, setOpenSheet] = useState<'appearance' | 'language' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListGroup title={t('profile.preferences')}>
        <ListRow
          icon="contrast-outline"
          title={t('profile.appearance')}
          value={t(`profile.appearances.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <ListRow
          icon="language-outline"
          title={t('profile.language')}
          value={t(`profile.languages.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="download-outline"
          title={t('profile.downloads.title')}
          onPress={() => navigation.navigate('Downloads')}
        />
      </ListGroup>
      <OptionSheet
        title={t('profile.appearance')}
        isOpen={openSheet === 'appearance'}
        options={APPEARANCES.map((value) => ({ value, label: t(`profile.appearances.${value}`) }))}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        title={t('profile.language')}
        isOpen={openSheet === 'language'}
        options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
        value={language}
        onChange={(value) => updateSettings({ language: value })}
        onClose={closeSheet}
      />
    </>
  );
}
