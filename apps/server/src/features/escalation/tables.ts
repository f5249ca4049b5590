import type { ProviderEscalation } from '@taxi/domain/escalation/settings';

declare module '../../db/tables' {
  interface Tables {
    companyEscalations: { assistanceOrgId: string; autoForward: boolean };
    linkEscalations: Omit<ProviderEscalation, 'isPlaced'> & { assistanceOrgId: string; place: number | null };
  }
}
