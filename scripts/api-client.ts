import { randomUUID } from 'node:crypto';

/** What an answer is taken to be when the caller names no type. */
export type Created = { id: string } & Record<string, unknown>;

export class ApiFailure extends Error {
  constructor(
    readonly status: number,
    request: string,
    readonly body: string,
  ) {
    super(`${request} answered ${status}: ${body}`);
  }
}

/** Calls a running server over HTTP. An answer that is not a success throws `ApiFailure`. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** The answer as it came, whatever its status. */
  fetch(method: string, path: string, body?: unknown): Promise<Response> {
    return fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
  }

  get<Answer = Created>(path: string): Promise<Answer> {
    return this.json('GET', path);
  }

  post<Answer = Created>(path: string, body: unknown = {}): Promise<Answer> {
    return this.json('POST', path, body);
  }

  put<Answer = Created>(path: string, body: unknown = {}): Promise<Answer> {
    return this.json('PUT', path, body);
  }

  patch<Answer = Created>(path: string, body: unknown): Promise<Answer> {
    return this.json('PATCH', path, body);
  }

  delete<Answer = Created>(path: string): Promise<Answer> {
    return this.json('DELETE', path);
  }

  /** Every item of a list, over all its pages. */
  async list<Item = Created>(path: string): Promise<Item[]> {
    const firstPage = `${path}${path.includes('?') ? '&' : '?'}limit=200`;
    const items: Item[] = [];
    for (let next: string | null = firstPage; next;) {
      const page: { items: Item[]; nextCursor: string | null } = await this.get(next);
      items.push(...page.items);
      next = page.nextCursor && `${firstPage}&cursor=${encodeURIComponent(page.nextCursor)}`;
    }
    return items;
  }

  private async json<Answer>(method: string, path: string, body?: unknown): Promise<Answer> {
    const response = await this.fetch(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new ApiFailure(response.status, `${method} ${path}`, text);
    return JSON.parse(text || 'null');
  }
}

export interface Account {
  email: string;
  password: string;
  token: string;
}

/** A client whose paths start at one institute: `owner.get('/dashboard')`. */
export class Owner extends ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly instituteId: string,
    readonly account: Account,
  ) {
    super(`${serverUrl}/api/institutes/${instituteId}`, account.token);
  }

  /** The same owner, talking to another server that has the same data. */
  at(serverUrl: string): Owner {
    return new Owner(serverUrl, this.instituteId, this.account);
  }

  /** By default ₹1,500 a month, due on the 5th, ₹100 late fee, one reminder 3 days before. */
  addPlan(fields: object = {}): Promise<Created> {
    return this.post('/fee-plans', {
      name: 'Monthly tuition',
      amount: 150_000,
      frequency: 'monthly',
      dueDay: 5,
      lateFee: 10_000,
      reminderOffsets: [3],
      ...fields,
    });
  }

  addStudent(feePlanId: string, fields: object = {}): Promise<Created> {
    return this.post('/students', {
      name: 'Asha Verma',
      payerName: 'Sunil Verma',
      payerPhone: '+919876543210',
      startDate: '2027-03-01',
      feePlanId,
      ...fields,
    });
  }

  pay(studentId: string, amount: number, paidOn: string, fields: object = {}): Promise<Created> {
    const payment = { studentId, amount, paidOn, method: 'cash', ...fields };
    return this.put(`/payments/${randomUUID()}`, payment);
  }
}

export async function register(serverUrl: string, fields: object = {}): Promise<Account> {
  const user = {
    name: 'Meera Nair',
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: 'a long sample password',
    ...fields,
  };
  const { token } = await new ApiClient(serverUrl).post<Account>('/api/auth/register', user);
  return { email: user.email, password: user.password, token };
}

/** Registers a user and creates their institute. */
export async function createOwner(
  serverUrl: string,
  fields: object = {},
  user: object = {},
): Promise<Owner> {
  const account = await register(serverUrl, user);
  const institute = await new ApiClient(serverUrl, account.token).post('/api/institutes', {
    name: 'Sample Classes',
    currency: 'INR',
    senderName: 'Sample Classes',
    timeZone: 'Asia/Kolkata',
    ...fields,
  });
  return new Owner(serverUrl, institute.id, account);
}
