// With no number, each app asks for the recipient, which beats sending a passenger's ride to a guess.

/** `?&` suits both systems: Android reads the body after `?`, iOS after `&`. */
export const smsLink = (number: string | null, message: string) =>
  `sms:${number ?? ''}?&body=${encodeURIComponent(message)}`;

export const whatsAppLink = (number: string | null, message: string) =>
  `https://wa.me/${number?.slice(1) ?? ''}?text=${encodeURIComponent(message)}`;
