import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DateRange } from '../domain/periods';
import type { ShiftStatusFilter } from '../domain/shiftStatus';
import type { ClosingShift } from '../services/sync/closeDrafts';

export type EmployeeTabParamList = {
  Shift: undefined;
  History: undefined;
};

export type AdminTabParamList = {
  Dashboard: undefined;
  /** `range` is this month when absent and all dates when null. */
  Shifts:
    | { shopId?: string; memberId?: string; status?: ShiftStatusFilter; range?: DateRange | null }
    | undefined;
  /** `range` as in `Shifts`. */
  Expenses: { shopId?: string; range?: DateRange | null } | undefined;
  Reports: undefined;
  Staff: { section?: 'people' | 'shops' } | undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  AccountLoading: undefined;
  CreateBusiness: undefined;
  EmployeeTabs: NavigatorScreenParams<EmployeeTabParamList> | undefined;
  AdminTabs: NavigatorScreenParams<AdminTabParamList> | undefined;
  Settings: undefined;
  SyncQueue: undefined;
  QueuedPhotoCamera: { operationId: string };
  MyShift: undefined;
  MyHistory: undefined;
  CloseShift: { shift: ClosingShift };
  ShiftDetail: { shiftId: string; fromReviewQueue?: boolean };
  /** `photoId` names a photo on the server, `fileName` one that is still on the phone. */
  PhotoViewer: { title: string } & ({ photoId: string } | { fileName: string });
  /** `movementId` opens the sheet of that cash movement. */
  ReviewQueue: { movementId?: string } | undefined;
  CashBook: { shopId: string };
  /** `takingsCountedAt` is the time of a count that held the takings of an uncounted shift. */
  CashMovementForm: { shopId: string; isStartingCash?: boolean; takingsCountedAt?: string };
  /** `expenseId` edits that expense; `repeatExpenseId` prefills a new one from it. */
  ExpenseForm:
    | { expenseId?: string; repeatExpenseId?: string; shopId?: string; capturedFileName?: string }
    | undefined;
  /** Returns to `ExpenseForm` with `capturedFileName`. */
  ReceiptCamera: undefined;
  ExpenseDetail: { expenseId: string };
  /** Without `memberId` the form invites a new member. */
  MemberForm: { memberId?: string } | undefined;
  StaffReport: { range?: DateRange; shopId?: string } | undefined;
  Exports: { range?: DateRange; shopId?: string; ownTimesheet?: boolean } | undefined;
  AuditLog: { entityId?: string } | undefined;
};

export type RootScreenProps<TName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  TName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
