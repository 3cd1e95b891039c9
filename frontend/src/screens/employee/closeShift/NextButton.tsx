import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';

export function NextButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return <Button label={t('common.actions.next')} trailingIcon="arrow-right" onPress={onPress} />;
}
