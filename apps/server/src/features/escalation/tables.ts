import type { ProviderEscalation } from '@taxi/domain/escalation/settings';

declare module '../../db/tables' {
  interface Tables {
    companyEscalations: { assistanceOrgId: string; autoForward: boolean };
    linkEscalations: ProviderEscalation & { assistanceOrgId: string; place: number };
  }
}
