import NetInfo from "@react-native-community/netinfo";

import { API_MARKER_HEADER } from "@/common/api/api-client";
import { MINUTE_MS, SECOND_MS } from "@/constants/time";

import type { NetworkService } from "../network";

const ONLINE_PROBE_INTERVAL_MS = 5 * MINUTE_MS;
const OFFLINE_PROBE_INTERVAL_MS = 15 * SECOND_MS;

/** Online means that the Kilopost server is reachable; NetInfo would otherwise probe a Google host. */
export function createNetworkService(serverUrl: string): NetworkService {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/healthz`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.headers.has(API_MARKER_HEADER),
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    // Android's own check fails on a company network that reaches the server but not the internet.
    useNativeReachability: false,
  });
  return {
    // `isInternetReachable` is null during the first probe, which must not delay sending.
    onConnectivityChange: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
