import { randomUUID } from 'node:crypto';

import { type Account, AccountError } from '@/platform/backup';

const SESSION_KEY = 'sheaf.account';
const MIN_PASSWORD_LENGTH = 6;

interface AccountDevice {
  isOnline: boolean;
  /** The server's accounts by e-mail address. */
  accounts: Map<string, { uid: string; password: string }>;
  secrets: Map<string, string>;
  events: string[];
}

/** An in-memory account service. As on a phone, the session is among the device's secrets. */
export function createMemoryAccount(device: AccountDevice, onDelete: (uid: string) => Promise<void>) {
  function findSession() {
    const email = device.secrets.get(SESSION_KEY) ?? '';
    const credentials = device.accounts.get(email);
    return credentials ? { email, ...credentials } : null;
  }

  function validateRequest(email: string) {
    if (!device.isOnline) throw new AccountError('offline');
    if (!/^[^@\s]+@[^@\s]+$/.test(email)) throw new AccountError('invalidEmail');
  }

  async function signIn(email: string, password: string) {
    validateRequest(email);
    if (device.accounts.get(email)?.password !== password) throw new AccountError('invalidCredentials');
    device.secrets.set(SESSION_KEY, email);
    return { email };
  }

  const eraseSession = async () => void device.secrets.delete(SESSION_KEY);

  const account: Account = {
    signIn,
    signOut: eraseSession,
    eraseSession,
    async getCurrentUser() {
      const session = findSession();
      return session && { email: session.email };
    },
    async createAccount(email, password) {
      validateRequest(email);
      if (device.accounts.has(email)) throw new AccountError('emailInUse');
      if (password.length < MIN_PASSWORD_LENGTH) throw new AccountError('weakPassword');
      device.accounts.set(email, { uid: randomUUID(), password });
      return signIn(email, password);
    },
    async sendPasswordReset(email) {
      validateRequest(email);
      device.events.push(`passwordReset:${email}`);
    },
    async deleteAccount(password) {
      const session = findSession();
      if (!session) throw new AccountError('signedOut');
      await signIn(session.email, password);
      device.accounts.delete(session.email);
      await eraseSession();
      await onDelete(session.uid);
    },
  };
  return { account, getUid: () => findSession()?.uid ?? null };
}
