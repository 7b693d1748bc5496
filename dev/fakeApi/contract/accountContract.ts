import * as api from '@/lib/api/generated';

import {
  type ContractServer,
  createAccountDevice,
  createKeysRequest,
  createOpaqueValue,
  createPublicClient,
  linkDevice,
  PASSWORD,
  storeItem,
} from './contractDevice';

export function defineAccountContract(getServer: () => ContractServer): void {
  test('compares e-mail addresses trimmed and without case', async () => {
    const { email } = await createAccountDevice(getServer());
    const body = { email: ` ${email.toUpperCase()} `, password: PASSWORD };
    const client = createPublicClient(getServer());

    await expect(api.logIn({ client, body })).resolves.toMatchObject({ email });
    await expect(api.signUp({ client, body })).rejects.toMatchObject({ code: 'email_taken' });
  });

  test('sets the keys only once', async () => {
    const { email } = await createAccountDevice(getServer());
    const client = createPublicClient(getServer());
    const { sessionToken } = await api.logIn({ client, body: { email, password: PASSWORD } });

    await expect(
      api.setKeys({ client, auth: sessionToken, body: createKeysRequest() }),
    ).rejects.toMatchObject({ code: 'keys_already_set' });
  });

  test('gives a session no access to data', async () => {
    const { email } = await createAccountDevice(getServer());
    const client = createPublicClient(getServer());
    const { sessionToken } = await api.logIn({ client, body: { email, password: PASSWORD } });

    await expect(api.getFeed({ client, auth: sessionToken })).rejects.toMatchObject({
      code: 'invalid_access_token',
    });
  });

  test('registers no device without the device auth key', async () => {
    const { email } = await createAccountDevice(getServer());

    await expect(
      linkDevice(getServer(), { email, deviceAuthKey: createOpaqueValue() }),
    ).rejects.toMatchObject({ code: 'invalid_device_auth_key' });
  });

  test('reports an unlinked device as revoked, also after its tokens expired', async () => {
    const first = await createAccountDevice(getServer());
    const second = await linkDevice(getServer(), first);
    await api.unlinkDevice({ client: first.client, path: { id: second.id }, body: { password: PASSWORD } });
    await getServer().advanceClock(181);

    await expect(api.getAccount({ client: second.client })).rejects.toMatchObject({ code: 'device_revoked' });
    await expect(api.getAccount({ client: first.client })).rejects.toMatchObject({
      code: 'invalid_refresh_token',
    });
  });

  test('unlinks only another device, and only with the password', async () => {
    const { client, id, ...account } = await createAccountDevice(getServer());
    const otherDevice = await linkDevice(getServer(), account);

    await expect(
      api.unlinkDevice({ client, path: { id }, body: { password: PASSWORD } }),
    ).rejects.toMatchObject({ code: 'cannot_unlink_self' });
    await expect(
      api.unlinkDevice({ client, path: { id: otherDevice.id }, body: { password: 'wrong' } }),
    ).rejects.toMatchObject({ code: 'wrong_password' });
  });

  test('lists a signed-out device as unlinked', async () => {
    const first = await createAccountDevice(getServer());
    const { refreshToken } = await linkDevice(getServer(), first);

    await api.logOut({ client: createPublicClient(getServer()), body: { refreshToken } });

    const { devices } = await api.listDevices({ client: first.client });
    expect(devices.map((device) => device.status).sort()).toEqual(['active', 'unlinked']);
  });

  test('keeps keyCheck across a passphrase change', async () => {
    const { client, deviceAuthKey } = await createAccountDevice(getServer());
    const { keys } = await api.getAccount({ client });
    const change = {
      kdfSalt: createOpaqueValue(),
      kdfParams: createKeysRequest().kdfParams,
      wrappedMasterKey: createOpaqueValue(),
    };

    await api.changePassphrase({ client, body: { ...change, password: PASSWORD, deviceAuthKey } });

    expect((await api.getAccount({ client })).keys).toEqual({ ...change, keyCheck: keys.keyCheck });
  });

  test('revokes the devices of a deleted account', async () => {
    const first = await createAccountDevice(getServer());
    const second = await linkDevice(getServer(), first);

    await api.deleteAccount({ client: first.client, body: { password: PASSWORD } });

    await expect(api.getAccount({ client: second.client })).rejects.toMatchObject({ code: 'device_revoked' });
  });

  test("hides another account's data", async () => {
    const item = await storeItem(await createAccountDevice(getServer()));
    const { client } = await createAccountDevice(getServer());

    expect((await api.checkItems({ client, body: { contentHashes: [item.contentHash] } })).known).toEqual([]);
    await expect(
      api.downloadBlob({ client, path: { id: item.blobId, variant: 'content' } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('answers a long poll when the revision changes', async () => {
    const device = await createAccountDevice(getServer());
    const { client } = device;
    const { pushToken } = await api.registerPush({ client });
    const { revision } = await api.pollPush({ client, body: { pushToken, knownRevision: null } });

    const poll = api.pollPush({ client, body: { pushToken, knownRevision: revision } });
    const item = await storeItem(device);

    expect(await poll).toEqual({ revision: item.revision });
  });
}
