import { onlineManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";
import { useNavigate } from "react-router";

import type { DeliveryEvent } from "@/common/api";
import { openSocketClient } from "@/common/api/socket-client";
import { tokenSource } from "@/desk/src/api/session";
import { flushOutbox } from "@/desk/src/chat/outbox";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { showEventNotification } from "./browser-notifications";
import { applyEventToCache, scheduleRefetch } from "./update-cache";

const DISCONNECTED_POLL_INTERVAL_MS = 30_000;

/** Keeps the query cache current from the socket's `fleet` room. Returns whether the socket is connected. */
export function useLiveUpdates(): boolean {
  const localization = useLocalization();
  const navigate = useNavigate();
  const [isConnected, setIsConnected] = useState(false);
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

  const handleEvent = useEffectEvent((event: DeliveryEvent) => {
    applyEventToCache(event);
    void showEventNotification(localization, event, navigate);
  });

  useEffect(() => {
    if (!isOnline) return;
    const socket = openSocketClient({
      baseUrl: location.origin,
      tokenSource,
      createWebSocket: (url) => new WebSocket(url),
      getRoomRequest: () => ({ room: "fleet" }),
      onEvent: (event) => handleEvent(event),
      onConnectionChange: setIsConnected,
    });
    return socket.close;
  }, [isOnline]);

  useEffect(() => {
    // The room has no replay, so each connection starts by refetching what it may have missed.
    if (isConnected) return synchronizeWithServer();
    const timer = setInterval(synchronizeWithServer, DISCONNECTED_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isConnected]);

  return isConnected;
}

function synchronizeWithServer(): void {
  scheduleRefetch([]);
  void flushOutbox();
}
