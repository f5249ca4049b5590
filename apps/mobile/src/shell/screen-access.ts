import { isPermitted, type Permission } from '@taxi/domain/orgs/access';
import type { Member } from '@taxi/domain/orgs/model';

/** Who each screen is for; the first prefix that matches decides. The server guards the data by itself. */
const SCREEN_PERMISSIONS: [pathPrefix: string, Permission][] = [
  ['/requests/new', 'office'],
  ['/requests', 'operator'],
  ['/attention', 'office'],
  ['/table', 'office'],
  ['/scorecards', 'operator'],
  ['/providers', 'operator'],
  ['/inbox', 'dispatcher'],
  ['/map', 'dispatcher'],
  ['/plan', 'dispatcher'],
  ['/my-jobs', 'driver'],
  ['/my-month', 'driver'],
  ['/search', 'office'],
  ['/overview', 'office'],
  ['/statements', 'office'],
  ['/tariffs', 'office'],
  ['/team', 'admin'],
  ['/integrations', 'admin'],
];

export function mayOpen(member: Member, path: string) {
  const permission = SCREEN_PERMISSIONS.find(([prefix]) => path.startsWith(prefix))?.[1] ?? 'member';
  return isPermitted({ userId: member.userId, actor: member }, permission);
}

const HOMES = { operator: '/requests', dispatcher: '/inbox/incoming', driver: '/my-jobs' } as const;

export const homeOf = (member: Member) => HOMES[member.role];

/** A screen opened from a list. On a phone it has a back button, and takes the tab bar's room too. */
export const isDetail = (path: string) =>
  /^\/(jobs\/|requests\/new|integrations\/webhooks|not-sent|phone-check)/.test(path);
