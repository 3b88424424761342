import type { Channel } from '@fees/core/api/institutes';

/** What a gateway needs, beside the body, for registered templates and delivery reports. */
export interface TextDetails {
  messageId: string;
  templateId: string;
  variables: Record<string, string>;
}

export type SendResult = { providerId: string } | { error: string; outcomeUnknown?: boolean };

export interface Gateway {
  supports(channel: Channel): boolean;
  send(channel: Channel, toPhone: string, body: string, details: TextDetails): Promise<SendResult>;
}

export const noGateway: Gateway = {
  supports: () => false,
  send: () => Promise.resolve({ error: 'No gateway is set up.' }),
};
