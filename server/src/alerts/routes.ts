import { pageOf } from '@fees/core/api/common';
import { alert } from '@fees/core/api/reminders';
import { instantAt } from '@fees/core/zone';
import { changeRoute, readRoute, type Route } from '../http/route';

export const alertRoutes: Route[] = [
  readRoute({
    method: 'GET',
    path: '/alerts',
    summary: "Today's alerts that the owner has not seen, newest first",
    need: 'owner',
    answer: pageOf(alert),
    handle: async (scope) => {
      const midnight = instantAt(scope.today, 0, scope.institute.timeZone);
      const items = await scope
        .from('alerts')
        .selectAll()
        .where('at', '>=', midnight)
        .where('seenAt', 'is', null)
        .orderBy('at', 'desc')
        .execute();
      return { items, nextCursor: null };
    },
  }),
  changeRoute({
    method: 'POST',
    path: '/alerts/:alertId/seen',
    summary: 'Dismiss an alert',
    need: 'owner',
    handle: async (change, { params }) => {
      const { id } = await change.find('alerts', params.alertId);
      await change.update('alerts').set({ seenAt: change.now }).where('id', '=', id).execute();
    },
  }),
];
