import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { canSupervise } from '../../domain/shiftPermissions';
import { useSession } from '../../hooks/useMe';
import { useReviewQueue } from '../../hooks/useReviewQueue';
import type { RootScreenProps } from '../../navigation/types';

/** Opens the first queue item of another record that the member can resolve, or goes back. */
export function NextReviewItemButton({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'ShiftDetail'>['navigation']>();
  const { member } = useSession();
  const nextItem = useReviewQueue().items.find(
    (item) => item.shift_id !== shiftId && canSupervise(member, item.member_id),
  );
  if (!nextItem) {
    return <Button label={t('common.actions.done')} icon="check" onPress={navigation.goBack} />;
  }

  const { shift_id: nextShiftId, entity_id: entityId } = nextItem;
  function openNextItem(): void {
    if (nextShiftId) {
      navigation.replace('ShiftDetail', { shiftId: nextShiftId, fromReviewQueue: true });
    } else {
      navigation.popTo('ReviewQueue', { movementId: entityId });
    }
  }
  return <Button label={t('review.nextItem')} trailingIcon="arrow-right" onPress={openNextItem} />;
}
