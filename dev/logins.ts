export interface Login {
  email: string;
  password: string;
  passphrase: string;
}

/** The preview's panel creates this account on first use. Tests use it with addresses of their own. */
export const DEMO_LOGIN: Login = {
  email: 'demo@example.com',
  password: 'copal-demo-password',
  passphrase: 'amber keeps what it holds',
};
