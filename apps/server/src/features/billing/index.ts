import { overviewApi } from '@taxi/domain/api/billing';
import { holidaysApi } from '@taxi/domain/api/holidays';
import type { Context } from '../../context';
import { registerAgreementRoutes } from './agreement-routes';
import { keepBaseLegs } from './base-legs';
import { indexCharge } from './charge-indexes';
import { registerCustomerRoutes } from './customer-routes';
import { registerDriverMonths } from './driver-months';
import { holidaysOf } from './holidays';
import { registerInvoiceRoutes } from './invoice-routes';
import { registerLineRoutes } from './line-routes';
import { createOfferMail } from './offer-mail';
import { readOverview } from './overview';
import { registerProviderMonths } from './provider-months';
import { registerScorecards } from './scorecards';
import { registerStatementRoutes } from './statement-routes';
import { registerTariffRoutes } from './tariff-routes';
import { repriceMovedJob } from './tariffs';

export { requireOpenMonth } from './closing';
export { payerFor, requireCustomer } from './customers';
export { type Handover, handOverLedgers, handOverTariffs } from './hand-over';
export { accountRecords, invoiceFiles } from './records';
export { saveListedTariffs, saveTariff, tariffFor, tariffsFor } from './tariffs';

export function registerBilling(context: Context): void {
  context.jobs.addAmendment(repriceMovedJob);
  // After anything that changes the job's tariff.
  context.jobs.addAmendment(keepBaseLegs(context.roads));
  context.jobs.addEffect(indexCharge);
  const announceOffers = createOfferMail(context);
  registerTariffRoutes(context, announceOffers);
  registerAgreementRoutes(context);
  registerStatementRoutes(context);
  registerProviderMonths(context);
  registerLineRoutes(context);
  registerCustomerRoutes(context, announceOffers);
  registerInvoiceRoutes(context);
  registerDriverMonths(context);
  registerScorecards(context);
  context.api.handle(holidaysApi.ofRegion, ({ query }) => holidaysOf(query));
  context.api.handle(overviewApi.get, ({ actor, query }) => readOverview(context.db, actor, query));
}
