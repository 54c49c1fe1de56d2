import { z } from 'zod';

import { parseStored } from '@/lib/storage/key-value-store';

import { CloudError, isCloudError, type CloudClient, type SecretStore } from './cloud';
import { codeSchema, deriveCredentials, generateCode, regenerateSecret, type GetRandomBytes } from './code';
import type { SendRequest } from './scheduler';

const SECRET_KEY = 'syncCode';

const storedCodesSchema = z.object({
  code: codeSchema,
  /** A replacement that was sent to the server without a confirmation. Either code may be the valid one. */
  pendingCode: codeSchema.optional(),
});
export type StoredCodes = z.infer<typeof storedCodesSchema>;

export const readCodes = async (secrets: SecretStore): Promise<StoredCodes | undefined> =>
  storedCodesSchema.safeParse(parseStored(await secrets.get(SECRET_KEY))).data;

export const removeCodes = (secrets: SecretStore): Promise<void> => secrets.remove(SECRET_KEY);

interface AccountDependencies {
  client: CloudClient;
  secrets: SecretStore;
  sendRequest: SendRequest;
  getRandomBytes: GetRandomBytes;
}

/** Keeps the cloud account and the sync code in secure storage consistent. */
export function createAccountManager({ client, secrets, sendRequest, getRandomBytes }: AccountDependencies) {
  const saveCodes = (codes: StoredCodes) => secrets.set(SECRET_KEY, JSON.stringify(codes));
  const signInWithCode = (code: string) => sendRequest(() => client.signIn(deriveCredentials(code)));

  async function signIn(): Promise<StoredCodes & { uid: string }> {
    const codes = await readCodes(secrets);
    if (!codes) throw new CloudError('invalidCredentials');
    try {
      return { ...codes, uid: await signInWithCode(codes.code) };
    } catch (error) {
      if (!codes.pendingCode || !isCloudError(error, 'invalidCredentials')) throw error;
      return { code: codes.pendingCode, uid: await joinAccount(codes.pendingCode) };
    }
  }

  /** Stores `code` once the server has accepted it, and resolves to the uid. */
  async function joinAccount(code: string): Promise<string> {
    const uid = await signInWithCode(code);
    await saveCodes({ code });
    return uid;
  }

  return {
    signIn,
    joinAccount,
    async createAccountIfMissing() {
      if (await readCodes(secrets)) return;
      const code = generateCode(getRandomBytes);
      await sendRequest(() => client.createAccount(deriveCredentials(code)));
      await saveCodes({ code });
    },
    async replaceCode() {
      // An earlier pending code is reused, because its request can still arrive.
      const { code, pendingCode = regenerateSecret(code, getRandomBytes) } = await signIn();
      await saveCodes({ code, pendingCode });
      await sendRequest(() =>
        client.changePassword(deriveCredentials(code), deriveCredentials(pendingCode).password),
      );
      await saveCodes({ code: pendingCode });
    },
    /** Also succeeds if the account no longer exists. */
    async deleteAccount() {
      try {
        const { code } = await signIn();
        await sendRequest(() => client.deleteAccount(deriveCredentials(code)));
      } catch (error) {
        if (!isCloudError(error, 'invalidCredentials')) throw error;
      }
    },
  };
}

export type AccountManager = ReturnType<typeof createAccountManager>;
