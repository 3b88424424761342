import type { Channel } from '@fees/core/api/institutes';

/** What a gateway needs, beside the body, for registered templates and delivery reports. */
export interface TextDetails {
  messageId: string;
  templateId: string;
  variables: Record<string, string>;
}

/** Wording that the operator registered with the gateway, which the owner then cannot change. */
export interface RegisteredTemplate {
  id: string;
  wording: string;
}

export type SendResult = { providerId: string } | { error: string; outcomeUnknown?: boolean };

export interface Gateway {
  /** How many sends may be under way at once. */
  concurrency: number;
  supports(channel: Channel): boolean;
  /** `key` is a stage and a language, such as `before.en`, or `code` for sign-in codes. */
  registeredTemplate(channel: Channel, key: string): RegisteredTemplate | undefined;
  send(channel: Channel, toPhone: string, body: string, details: TextDetails): Promise<SendResult>;
}

export const noGateway: Gateway = {
  concurrency: 1,
  supports: () => false,
  registeredTemplate: () => undefined,
  send: () => Promise.resolve({ error: 'No gateway is set up.' }),
};
