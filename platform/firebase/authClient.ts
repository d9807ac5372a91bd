import { deleteApp, type FirebaseApp, initializeApp } from 'firebase/app';
import {
  type Auth,
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type User,
} from 'firebase/auth';

import { AccountError, type AccountUser } from '@/platform/backup';

/** Password sign-in is the only provider, so every user has an address. */
const toAccountUser = (user: User): AccountUser => ({ email: user.email! });

/**
 * Firebase refreshes tokens on a timer only for its other products, such as Firestore. With Auth alone it
 * refreshes on demand, so it makes no request between calls.
 */
export function createAuthClient(apiKey: string, initializeAuth: (app: FirebaseApp) => Auth) {
  const app = initializeApp({ apiKey }, { automaticDataCollectionEnabled: false });
  const auth = initializeAuth(app);

  async function findUser(): Promise<User | null> {
    await auth.authStateReady();
    return auth.currentUser;
  }

  async function requireUser(): Promise<User> {
    const user = await findUser();
    if (!user) throw new AccountError('signedOut');
    return user;
  }

  return {
    async getCurrentUser() {
      const user = await findUser();
      return user && toAccountUser(user);
    },
    getIdToken: async (forceRefresh: boolean) => (await requireUser()).getIdToken(forceRefresh),
    signIn: async (email: string, password: string) =>
      toAccountUser((await signInWithEmailAndPassword(auth, email, password)).user),
    createAccount: async (email: string, password: string) =>
      toAccountUser((await createUserWithEmailAndPassword(auth, email, password)).user),
    sendPasswordReset: (email: string) =>
      sendPasswordResetEmail(auth, email).catch((error: { code?: string }) => {
        if (error.code !== 'auth/user-not-found') throw error;
      }),
    signOut: () => auth.signOut(),
    async deleteAccount(password: string) {
      const user = await requireUser();
      await reauthenticateWithCredential(
        user,
        EmailAuthProvider.credential(toAccountUser(user).email, password),
      );
      await deleteUser(user);
    },
    destroy: () => deleteApp(app),
  };
}

export type AuthClient = ReturnType<typeof createAuthClient>;
