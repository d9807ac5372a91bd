export type EnrolledLevel = 'none' | 'passcode' | 'biometric';
export type AuthenticationResult = 'succeeded' | 'failed' | 'cancelled';

export interface Authentication {
  getEnrolledLevel(): Promise<EnrolledLevel>;
  /** Shows one system prompt, which falls back to the device passcode by itself. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface ScreenCover {
  /** Hides the app's content from the app switcher. On Android this also blocks screenshots. */
  enableProtection(): Promise<void>;
}
