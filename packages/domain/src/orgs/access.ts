import type { Role } from './model';

/** Whoever acts for an organisation. Every Member is one. */
export interface Actor {
  /** A member's or an API key's id; null when the server acts by itself. */
  id: string | null;
  /** Null unless it is a person. */
  userId: string | null;
  orgId: string;
  role: Role;
  isAdmin: boolean;
  /** Only members have it. */
  canBill?: boolean;
  drives: boolean;
  displayName: string;
  /** Set for whoever holds a job's link: the one job that they can see. */
  linkedJobId?: string;
}

/** Whoever holds a valid token. A person has no actor before onboarding or after deactivation. */
export interface Principal {
  userId: string | null;
  actor: Actor | null;
}

const isAdmin = ({ actor }: Principal) => actor?.isAdmin === true;
const hasRole = ({ actor }: Principal, role: Role) => actor?.role === role;
/** An API key is an admin's doing, and acts with their billing right. */
const bills = (who: Principal) =>
  isAdmin(who) || who.actor?.canBill === true || (who.userId === null && hasRole(who, 'operator'));

const PERMISSIONS = {
  public: () => true,
  /** Any valid session or API key. */
  signedIn: ({ actor, userId }) => actor !== null || userId !== null,
  /** A signed-in person, with or without an organisation. */
  person: ({ userId }) => userId !== null,
  /** Anyone acting for an organisation, API keys included. */
  actor: ({ actor }) => actor !== null,
  /** A person in an organisation. */
  member: ({ actor, userId }) => actor !== null && userId !== null,
  /** Operators, API keys and dispatchers. */
  office: (who) => hasRole(who, 'operator') || hasRole(who, 'dispatcher'),
  /** Operators and dispatchers in person. */
  officeMember: (who) => who.userId !== null && (hasRole(who, 'operator') || hasRole(who, 'dispatcher')),
  operator: (who) => hasRole(who, 'operator'),
  dispatcher: (who) => hasRole(who, 'dispatcher'),
  driver: ({ actor }) => actor?.drives === true,
  jobLink: ({ actor }) => actor?.linkedJobId !== undefined,
  providerMember: (who) => hasRole(who, 'dispatcher') || hasRole(who, 'driver'),
  /** The office's people who have the billing right, and API keys. */
  billing: (who) => bills(who) && (hasRole(who, 'operator') || hasRole(who, 'dispatcher')),
  assistanceBilling: (who) => bills(who) && hasRole(who, 'operator'),
  providerBilling: (who) => bills(who) && hasRole(who, 'dispatcher'),
  admin: isAdmin,
  assistanceAdmin: (who) => isAdmin(who) && hasRole(who, 'operator'),
  providerAdmin: (who) => isAdmin(who) && hasRole(who, 'dispatcher'),
} as const satisfies Record<string, (who: Principal) => boolean>;

export type Permission = keyof typeof PERMISSIONS;

export const isPermitted = (who: Principal, permission: Permission): boolean => PERMISSIONS[permission](who);

/** The server acting for an assistance company, as when it passes a request on by itself. */
export const systemActor = (orgId: string): Actor => ({
  id: null,
  userId: null,
  orgId,
  role: 'operator',
  isAdmin: false,
  drives: false,
  displayName: '',
});
