import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { CODE_MINUTES, consoleCodes, randomCode, type CodeSender } from '../auth/codes';
import type { Config } from '../config';
import { Refusal } from '../http/errors';
import type { Services } from '../services';
import { fillText } from './fields';
import { noGateway } from './gateway';
import { HttpGateway } from './httpGateway';
import { readGatewayFile } from './settings';

const CODE_WORDING = `{code} is your Coaching Fees sign-in code. It works for ${CODE_MINUTES} minutes. Do not share it.`;

export function gatewayCodes(gateway: HttpGateway, log: Logger): CodeSender {
  const channel = (['sms', 'whatsapp'] as const).find((one) => gateway.carries(one, 'code'));
  if (!channel) return consoleCodes;
  const { id = '', wording = CODE_WORDING } = gateway.registeredTemplate(channel, 'code') ?? {};
  return {
    delivery: 'gateway',
    make: randomCode,
    async deliver(phone, code) {
      const details = { messageId: randomUUID(), templateId: id, variables: { code } };
      const result = await gateway.send(channel, phone, fillText(wording, { code }), details);
      if ('providerId' in result) return;
      log.warn(`A sign-in code was not sent. ${result.error}`);
      const advice = 'The code could not be sent. Try again, or sign in with your email.';
      throw new Refusal(503, 'code_not_sent', advice);
    },
  };
}

/** How reminders and sign-in codes leave this server. */
export function connectGateway(config: Config, log: Logger): Pick<Services, 'gateway' | 'codes'> {
  if (!config.GATEWAY_FILE) return { gateway: noGateway, codes: consoleCodes };
  const gateway = new HttpGateway(readGatewayFile(config.GATEWAY_FILE));
  return { gateway, codes: gatewayCodes(gateway, log) };
}
