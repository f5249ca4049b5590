import type { Context } from '../../context';
import { registerArea } from './area';
import { registerBulkInvites } from './bulk-invites';
import { registerInvites } from './invites';
import { registerLinks } from './links';
import { registerMembers } from './members';
import { registerOrganisations } from './organisations';
import { registerPartnerInvites } from './partner-invites';

export { addMember, changeMember } from './change-member';
export { selectLinks } from './links';
export { addDriverWithNoAccount } from './members';

export function registerOrgs(context: Context): void {
  registerOrganisations(context);
  registerMembers(context);
  registerInvites(context);
  registerBulkInvites(context);
  registerPartnerInvites(context);
  registerLinks(context);
  registerArea(context);
}
