import { randomUUID } from 'node:crypto';

export const PASSWORD = 'natte handschoen';
const ADDRESS = { address: 'Noorderkade 12', postcode: '8321 MA', city: 'Urk' };
export const COMPANY = {
  name: 'Zeezicht Fileerwerk',
  ...ADDRESS,
  vatNumber: 'NL000099998B57',
  cocNumber: '12345678',
  iban: 'NL91ABNA0417164300',
  invoicePrefix: 'ZS',
  defaultVatPct: 21,
};
export const CLIENT = {
  name: 'Noorderkade Vis',
  billingEmail: 'crediteuren@example.com',
  ...ADDRESS,
  paymentDays: 30,
};

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Someone who talks plain HTTP to a server. The verbs give the body, and throw on a refusal. */
export function actor(server, token = undefined) {
  async function send(method, path, body = undefined, headers = {}) {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        'accept-language': 'en',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  const verb =
    (method) =>
    async (path, body = undefined) => {
      const answer = await send(method, path, body);
      if (answer.status >= 400) {
        throw new Error(`${answer.status} ${answer.body.error.code}: ${answer.body.error.message}`);
      }
      return answer.body;
    };
  const put = verb('PUT');
  return {
    token,
    send,
    put,
    get: verb('GET'),
    post: verb('POST'),
    delete: verb('DELETE'),
    add: (path, body) => put(`${path}/${randomUUID()}`, body),
  };
}

/** Redeems the next code that is mailed to an address. */
export async function redeem(server, email) {
  const { code } = await server.mail.take(email);
  const { token, member } = await actor(server).post('/auth/confirm', { email, code, password: PASSWORD });
  return { ...actor(server, token), email, id: member?.id };
}

export async function signUp(server, email = newEmail()) {
  await actor(server).post('/auth/register', { name: 'Geertje Kramer', email });
  return redeem(server, email);
}

export async function emptyCompany(server) {
  const account = await signUp(server);
  await account.post('/company', COMPANY);
  return { ...account, id: (await account.get('/me')).member.id };
}
