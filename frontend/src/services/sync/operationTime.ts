import { convertToServerTime } from '../../domain/serverClock';
import type { Operation } from './operations';

/** Returns the time that the server will store: a tap is corrected, a picked time is not. */
export function getOperationTime({ kind, request, createdAt }: Operation): string {
  if (kind === 'clock_in') return convertToServerTime(request.clock_in_at);
  if (kind === 'close') return convertToServerTime(request.clock_out_at);
  const time = kind === 'expense' ? (request.paid_at ?? createdAt) : request.occurred_at;
  return request.is_time_entered ? time : convertToServerTime(time);
}
