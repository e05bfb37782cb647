import type { AxiosAdapter } from "axios";

import type { Unsubscribe } from "./unsubscribe";

export interface NetworkService {
  /** The HTTP transport; axios' default when omitted. */
  httpAdapter?: AxiosAdapter;
  /** Reports the current connectivity soon after subscribing, then each change. */
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
