import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SegmentedControl, Text } from '../../components';
import { usePreferences } from '../../contexts/PreferencesContext';
import { LANGUAGE_NAMES, LANGUAGES } from '../../domain/language';
import { APPEARANCES } from '../../services/preferences';
import { useChangePreferences } from './useChangePreferences';

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const { language, appearance } = usePreferences();
  const changePreferences = useChangePreferences();
  return (
    <Card>
      <Text variant="overline">{t('settings.language')}</Text>
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={(value) => changePreferences({ language: value })}
      />
      <Text variant="overline">{t('settings.appearance')}</Text>
      <SegmentedControl
        label={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onChange={(value) => changePreferences({ appearance: value })}
      />
    </Card>
  );
}
