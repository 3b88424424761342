import type { Institute, InstituteEdit } from '@fees/core/api/institutes';
import { formatHour } from '@fees/core/calendar';
import { STUDENT_LIMITS } from '@fees/core/tiers';
import { isTimeZone } from '@fees/core/zone';
import { nextDigestAt } from '../alerts/digest';
import { type InstituteRow } from '../db/schema';
import { conflict, forbidden, invalid } from '../http/errors';
import { IS_OPEN } from '../ledger/queries';
import { replanReminders } from '../ledger/reminders';
import type { Services } from '../services';
import { countActiveStudents } from '../students/limit';
import { Change } from './change';
import { deletionTime } from './deletion';
import { Scope } from './scope';
import { updateInstitute } from './update';

export async function describeInstitute(scope: Scope): Promise<Institute> {
  const requestedAt = scope.institute.deletionRequestedAt;
  return {
    ...scope.institute,
    deletion: requestedAt === null ? null : { requestedAt, deletesAt: deletionTime(requestedAt) },
    studentLimit: STUDENT_LIMITS[scope.institute.planTier],
    activeStudents: await countActiveStudents(scope),
    canChooseTier: scope.services.config.OWNERS_CHOOSE_TIER,
  };
}

export function checkSettings(
  { config }: Services,
  settings: InstituteEdit,
  tier: InstituteRow['planTier'],
): void {
  if (settings.timeZone !== undefined && !isTimeZone(settings.timeZone)) {
    throw invalid('timeZone', 'This time zone is not known. Choose one such as Asia/Kolkata.');
  }
  if (!config.OWNERS_CHOOSE_TIER && (settings.planTier ?? tier) !== tier) {
    throw forbidden('On this server the operator sets the plan. Ask through Help & feedback.');
  }
}

const SETTING_NAMES: Record<keyof InstituteEdit, string> = {
  name: 'name',
  currency: 'currency',
  senderName: 'sender name',
  timeZone: 'time zone',
  reminderHour: 'reminder send time',
  reminderChannel: 'reminder channel',
  planTier: 'plan',
  upiId: 'UPI id',
};

function settingInWords(institute: InstituteRow, key: keyof InstituteEdit): string {
  if (key === 'reminderHour') return formatHour(institute.reminderHour);
  if (key === 'reminderChannel') return institute.reminderChannel === 'sms' ? 'SMS' : 'WhatsApp';
  return institute[key] || 'none';
}

export async function editInstitute(change: Change, edit: InstituteEdit): Promise<Institute> {
  const { institute } = change;
  checkSettings(change.services, edit, institute.planTier);
  const changed = (Object.keys(edit) as (keyof InstituteEdit)[]).filter(
    (key) => edit[key] !== institute[key],
  );
  if (changed.length === 0) return describeInstitute(change);
  if (changed.includes('currency')) {
    const due = await change.from('dues').select('id').limit(1).executeTakeFirst();
    const payment = await change.from('payments').select('id').limit(1).executeTakeFirst();
    if (due ?? payment)
      throw conflict(
        'currency_locked',
        'The currency cannot change once there are dues or payments.',
      );
  }
  await updateInstitute(change, edit);
  const parts = changed.map(
    (key) => `the ${SETTING_NAMES[key]} to ${settingInWords(institute, key)}`,
  );
  change.log({
    action: 'institute.updated',
    detail: `Changed ${parts.join(', ')}.`,
    need: 'owner',
  });
  if (changed.includes('timeZone') || changed.includes('reminderHour')) {
    // In a new zone the day may have turned already, so its night is run at once.
    const nextNightAt = changed.includes('timeZone') ? change.now : institute.nextNightAt;
    await updateInstitute(change, {
      nextNightAt,
      nextDigestAt: nextDigestAt(change.now, institute),
    });
    const owing = await change.from('dues').select('studentId').distinct().where(IS_OPEN).execute();
    await replanReminders(
      change,
      owing.map(({ studentId }) => studentId),
    );
  }
  return describeInstitute(change);
}
