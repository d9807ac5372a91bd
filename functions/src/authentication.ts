import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';

import { HttpError } from './HttpError';

/** Any other failure is the server's, and must not tell the user to sign in again. */
const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/invalid-id-token',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Returns the uid of the Firebase ID token in `authorizationHeader`. */
export async function verifyBearerToken(authorizationHeader = ''): Promise<string> {
  const idToken = /^Bearer (\S+)$/.exec(authorizationHeader)?.[1];
  if (!idToken) throw new HttpError(401, 'The Authorization header has no Bearer token');
  try {
    const checkRevoked = true;
    return (await getAuth().verifyIdToken(idToken, checkRevoked)).uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && REJECTED_TOKEN_CODES.includes(error.code))
      throw new HttpError(401, `The ID token was rejected with ${error.code}`);
    throw error;
  }
}
