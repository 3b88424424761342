export const PERMISSIONS = ['payments', 'attendance', 'students', 'reports'] as const;
export type Permission = (typeof PERMISSIONS)[number];
export type Role = 'owner' | 'staff';

export interface Grant {
  role: Role;
  permissions: readonly Permission[];
}

/** What an action asks for: a member, the owner, one permission, or all of several. */
export type Need = 'member' | 'owner' | Permission | readonly Permission[];

export function allows(grant: Grant, need: Need): boolean {
  if (grant.role === 'owner' || need === 'member') return true;
  if (need === 'owner') return false;
  const needed = typeof need === 'string' ? [need] : need;
  return needed.every((permission) => grant.permissions.includes(permission));
}
