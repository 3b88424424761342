import { randomUUID } from 'node:crypto';
import { dayAt } from '@fees/core/zone';

export const rupees = (amount) => Math.round(amount * 100);

/** Calls the API. `get`, `post` and the rest return the body, and throw unless the call succeeds. */
export class Client {
  constructor(
    readonly app,
    readonly token = undefined,
  ) {}

  url(path) {
    return path;
  }

  /** Never throws: `{status, body}`, for checking refusals. */
  async call(method, path, payload = undefined, headers = {}) {
    const authorization = this.token ? { authorization: `Bearer ${this.token}` } : {};
    const response = await this.app.inject({
      method,
      url: this.url(path),
      payload,
      headers: { ...authorization, ...headers },
    });
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
    };
  }

  private async ok(method, path, payload) {
    const { status, body } = await this.call(method, path, payload);
    if (status >= 300)
      throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  get(path) {
    return this.ok('GET', path, undefined);
  }
  post(path, payload = {}) {
    return this.ok('POST', path, payload);
  }
  put(path, payload = {}) {
    return this.ok('PUT', path, payload);
  }
  patch(path, payload = {}) {
    return this.ok('PATCH', path, payload);
  }
  delete(path, payload = undefined) {
    return this.ok('DELETE', path, payload);
  }

  /** The items of every page of a list. */
  async all(path) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await this.get(
        `${path}${path.includes('?') ? '&' : '?'}limit=200${cursor && `&cursor=${cursor}`}`,
      );
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }
}

/** A member of one institute. Paths that do not begin with `/api` are that institute's. */
export class Member extends Client {
  constructor(
    readonly server,
    token,
    readonly instituteId,
  ) {
    super(server.app, token);
  }

  override url(path) {
    return path.startsWith('/api') ? path : `/api/institutes/${this.instituteId}${path}`;
  }

  get today() {
    return dayAt(this.server.world.clock.now(), 'Asia/Kolkata');
  }

  /** 1,500 a month, due on the 5th, late fee 100, one reminder 3 days before. */
  addPlan(fields = {}) {
    return this.post('/fee-plans', {
      name: 'Monthly',
      amount: rupees(1500),
      frequency: 'monthly',
      dueDay: 5,
      lateFee: rupees(100),
      reminderOffsets: [3],
      ...fields,
    });
  }

  async addStudent(fields = {}) {
    const feePlanId = fields.feePlanId ?? (await this.addPlan()).id;
    return this.post('/students', {
      name: 'Asha Rao',
      payerName: 'Meena Rao',
      payerPhone: '+919876543210',
      startDate: this.today,
      ...fields,
      feePlanId,
    });
  }

  /** `amount` is in rupees. */
  pay(student, amount, fields = {}) {
    return this.put(`/payments/${randomUUID()}`, {
      studentId: student.id,
      amount: rupees(amount),
      paidOn: this.today,
      method: 'cash',
      ...fields,
    });
  }

  dues(student) {
    return this.all(`/students/${student.id}/dues`);
  }
}
