import { useLocales } from 'expo-localization';
import { createContext, use, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { FALLBACK_LANGUAGE, isLanguage, type Language } from '../domain/language';
import { i18n } from '../locales/i18n';
import { loadPreferences, savePreferences } from '../services/preferences';
import type { Appearance, Preferences } from '../services/preferences';

interface PreferencesContextValue {
  language: Language;
  appearance: Appearance;
  isDark: boolean;
  /** Applies the change at once. Rejects when it cannot be stored for the next start. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const PreferencesContext = createContext<PreferencesContextValue | null>(null);

/** Renders `children` once the stored preferences are loaded. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  const deviceColorScheme = useColorScheme();
  const deviceLanguage = useLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage);
  const language = preferences?.language ?? deviceLanguage ?? FALLBACK_LANGUAGE;

  useEffect(() => {
    void loadPreferences().then(setPreferences);
  }, []);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  const value = useMemo<PreferencesContextValue | null>(() => {
    if (!preferences) return null;
    const { appearance } = preferences;
    return {
      language,
      appearance,
      isDark: (appearance === 'system' ? deviceColorScheme : appearance) === 'dark',
      updatePreferences(changes) {
        const nextPreferences = { ...preferences, ...changes };
        setPreferences(nextPreferences);
        return savePreferences(nextPreferences);
      },
    };
  }, [preferences, language, deviceColorScheme]);

  return value && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesContextValue {
  const value = use(PreferencesContext);
  if (!value) throw new Error('usePreferences must be called below PreferencesProvider');
  return value;
}
