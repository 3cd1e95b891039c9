import { audit } from './audit';
import { auth } from './auth';
import { camera } from './camera';
import { cashBook } from './cashBook';
import { closeShift } from './closeShift';
import { common } from './common';
import { dashboard } from './dashboard';
import { employee } from './employee';
import { errors } from './errors';
import { expenses } from './expenses';
import { exportFiles } from './exports';
import { reports } from './reports';
import { review } from './review';
import { settings } from './settings';
import { shifts } from './shifts';
import { staff } from './staff';
import { sync } from './sync';

export const nl = {
  audit,
  auth,
  camera,
  cashBook,
  closeShift,
  common,
  dashboard,
  employee,
  errors,
  expenses,
  exports: exportFiles,
  reports,
  review,
  settings,
  shifts,
  staff,
  sync,
};
