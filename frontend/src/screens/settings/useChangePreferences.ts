import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { usePreferences } from '../../contexts/PreferencesContext';
import type { Preferences } from '../../services/preferences';

/** Applies a preference change, and tells the user when it could not be stored. */
export function useChangePreferences(): (changes: Partial<Preferences>) => void {
  const { t } = useTranslation();
  const { updatePreferences } = usePreferences();
  return (changes) => {
    updatePreferences(changes).catch(() => showToast(t('settings.preferenceNotSaved'), 'warning'));
  };
}
