// The GSM 03.38 alphabet. Its extension characters take two places each.
const GSM_BASIC =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?¡' +
  'ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';
const GSM_EXTENSION = '\f^{}\\[~]|€';

export interface SmsSize {
  segments: number;
  length: number;
  /** One character outside the GSM alphabet cuts a segment from 160 characters to 70. */
  unicode: boolean;
}

export function smsSize(body: string): SmsSize {
  const characters = [...body];
  const unicode = characters.some((character) => !(GSM_BASIC + GSM_EXTENSION).includes(character));
  const extended = characters.filter((character) => GSM_EXTENSION.includes(character)).length;
  const length = body.length + (unicode ? 0 : extended);
  const [alone, joined] = unicode ? [70, 67] : [160, 153];
  return { segments: length <= alone ? 1 : Math.ceil(length / joined), length, unicode };
}
