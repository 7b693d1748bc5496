import type { AccountServices } from '@/services/account/accountServices';
import type { AppServices } from '@/services/appServices';

import type { Login } from './logins';

export async function signUpDevice(app: AppServices, { email, password, passphrase }: Login): Promise<void> {
  await app.launch();
  await app.session.signUp({ email, password });
  await app.session.createKey(passphrase);
}

export async function signInDevice(app: AppServices, { email, password, passphrase }: Login): Promise<void> {
  await app.launch();
  await app.session.signIn({ email, password });
  const { status } = app.session.state.getState();
  if (status === 'keySetup') await app.session.createKey(passphrase);
  if (status === 'keyUnlock') await app.session.unlockKey(passphrase);
}

export function getAccountServices(app: AppServices): AccountServices {
  const state = app.session.state.getState();
  if (state.status !== 'signedIn') throw new Error(`the device is not signed in: status=${state.status}`);
  return state.services;
}
