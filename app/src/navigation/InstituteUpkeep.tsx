import { useEffect, useRef } from 'react';
import { useMembership } from '../hooks/useMembership';
import { useDeviceNotifications } from '../hooks/useOwnerAlerts';
import { useOfflineRosters } from '../hooks/useRoster';
import { useToday } from '../hooks/useToday';
import { refreshInstitute } from '../services/queryClient';

/** Dues turn overdue at midnight, so every figure is read again. */
function useRefreshWhenDayTurns(): void {
  const { instituteId } = useMembership();
  const today = useToday();
  const lastDay = useRef(today);
  useEffect(() => {
    if (lastDay.current !== today) void refreshInstitute(instituteId);
    lastDay.current = today;
  }, [today, instituteId]);
}

/** What runs whichever screen is open. It stands beside the screens, so that it redraws none. */
export function InstituteUpkeep(): null {
  useRefreshWhenDayTurns();
  useDeviceNotifications();
  useOfflineRosters();
  return null;
}
