import { CompanyEscalation, EscalationSettings } from '../escalation/settings';
import { endpoint } from './endpoint';

export const escalationApi = {
  get: endpoint({
    method: 'GET',
    path: '/escalation',
    summary: 'How long each provider has to answer, and the order in which they are tried',
    permission: 'operator',
    response: CompanyEscalation,
  }),
  save: endpoint({
    method: 'PUT',
    path: '/escalation',
    summary: 'Set the waits and the order of providers; those left out go last, with the default waits',
    permission: 'assistanceAdmin',
    body: EscalationSettings,
    response: CompanyEscalation,
  }),
};
