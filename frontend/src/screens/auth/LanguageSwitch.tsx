import type { ReactNode } from 'react';

import { Button } from '../../components';
import { usePreferences } from '../../contexts/PreferencesContext';
import { LANGUAGE_NAMES } from '../../domain/language';
import { useChangePreferences } from '../settings/useChangePreferences';

export function LanguageSwitch({ onSwitch }: { onSwitch(): void }): ReactNode {
  const changePreferences = useChangePreferences();
  const otherLanguage = usePreferences().language === 'nl' ? 'en' : 'nl';
  return (
    <Button
      variant="text"
      icon="translate"
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => {
        changePreferences({ language: otherLanguage });
        onSwitch();
      }}
    />
  );
}
