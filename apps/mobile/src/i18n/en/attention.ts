/** Why a job needs attention. A stranded one says what it has lost instead. */
export const attention = {
  link_unsent: 'Link not sent',
  nobody_left: 'No provider left',
  needs_taxi: 'Has no taxi',
  late: 'Late',
  unanswered: 'Unanswered',
  cancel_requested: 'Asked to cancel',
  destination_proposed: 'Another destination',
  no_show: 'No-show',
  due_without_driver: 'Needs a driver',
  will_be_late: 'Will be late',
  provider_offers_price: 'Price offered',
  company_offers_price: 'Price offered',
  new_request: 'New request',
  unread_message: 'Unread message',
  complaint: 'Open complaint',
  late_report: 'Driver’s report',
} as const;
