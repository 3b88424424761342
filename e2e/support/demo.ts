import { ApiClient, createOwner, register } from '../../scripts/api-client';

interface SentText {
  channel: string;
  toPhone: string;
  body: string;
  at: string;
}

/** `2027-03-02 09:00` is read as Indian time; an ISO instant stands as it is. */
function instant(time: string) {
  return new Date(time.includes('T') ? time : `${time.replace(' ', 'T')}+05:30`).toISOString();
}

/** The demo server, with its clock and its stand-in gateway. */
export class Demo extends ApiClient {
  reset(time: string) {
    return this.post('/api/demo/reset', { now: instant(time) });
  }

  moveClock(time: string, { outage = false } = {}) {
    return this.post('/api/demo/clock', { now: instant(time), outage });
  }

  setGatewayFailing(failing: boolean) {
    return this.put('/api/demo/gateway', { failing });
  }

  async sentTexts() {
    return (await this.get<{ sent: SentText[] }>('/api/demo/gateway')).sent;
  }

  /** A user with no institute. */
  register(fields: object = {}) {
    return register(this.url, fields);
  }

  createOwner(institute: object = {}) {
    return createOwner(this.url, institute);
  }
}
