import { logIn, registerDriver, type Session, type User } from "@/common/api";
import { type ApiClient, createApiClient } from "@/common/api/api-client";

import { type Account, OPERATOR_ACCOUNT } from "./accounts";

export interface SignedInUser {
  account: Account;
  user: User;
  /** Pass it to the generated operations. */
  client: ApiClient;
}

const REQUEST_TIMEOUT_MS = 30_000;

function createPublicClient(serverUrl: string): ApiClient {
  return createApiClient({ baseUrl: serverUrl, timeoutMs: REQUEST_TIMEOUT_MS });
}

export async function logInOperator(serverUrl: string): Promise<SignedInUser> {
  return createSignedInUser(serverUrl, OPERATOR_ACCOUNT, await requestSession(serverUrl, OPERATOR_ACCOUNT));
}

export async function registerAccount(serverUrl: string, account: Account): Promise<SignedInUser> {
  const { data: session } = await registerDriver({ client: createPublicClient(serverUrl), body: account });
  return createSignedInUser(serverUrl, account, session);
}

async function requestSession(serverUrl: string, { email, password }: Account): Promise<Session> {
  return (await logIn({ client: createPublicClient(serverUrl), body: { email, password } })).data;
}

function createSignedInUser(serverUrl: string, account: Account, session: Session): SignedInUser {
  let { accessToken } = session;
  const client = createApiClient({
    baseUrl: serverUrl,
    timeoutMs: REQUEST_TIMEOUT_MS,
    tokenSource: {
      getAccessToken: async () => accessToken,
      async refreshAccessToken() {
        ({ accessToken } = await requestSession(serverUrl, account));
        return accessToken;
      },
    },
  });
  return { account, user: session.user, client };
}
