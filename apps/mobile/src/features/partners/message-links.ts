const SPAIN = '34';

/** The number with its country code and digits only, or '' when that cannot be told. */
function internationalDigits(phone: string): string {
  const dialled = phone.replace('(0)', '').replace(/[\s().-]/g, '');
  if (/^(\+|00)\d{7,15}$/.test(dialled)) return dialled.replace(/^(\+|00)/, '');
  const national = /^(?:34)?([6-9]\d{8})$/.exec(dialled)?.[1];
  return national ? SPAIN + national : '';
}

// With no number, each app asks for the recipient, which beats sending a passenger's ride to a guess.

/** `?&` suits both systems: Android reads the body after `?`, iOS after `&`. */
export function smsLink(phone: string, message: string): string {
  const digits = internationalDigits(phone);
  return `sms:${digits && `+${digits}`}?&body=${encodeURIComponent(message)}`;
}

export const whatsAppLink = (phone: string, message: string) =>
  `https://wa.me/${internationalDigits(phone)}?text=${encodeURIComponent(message)}`;
