import type { IconName } from '../../../components';
import type { ExpenseCategory } from '../../../services/api';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  rent: 'home-city-outline',
  utilities: 'flash-outline',
  supplies: 'package-variant',
  transport: 'moped-outline',
  other: 'dots-horizontal',
};
