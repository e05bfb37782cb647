import axios, { type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import type { NetworkService } from "@/lib/device/network";
import type { Unsubscribe } from "@/lib/device/unsubscribe";
import { createEmitter } from "@/lib/runtime/emitter";

import type { FakeClock } from "./clock-fake";

/** Decides what happens to a request; `forwardRequest` passes it to the server. */
export type RequestInterceptor = (
  request: InternalAxiosRequestConfig,
  forwardRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export interface FakeNetworkOptions {
  /** Replaces the server, as `dev/api-fake.ts` does. */
  transport?: AxiosAdapter;
  createWebSocket?: (url: string) => WebSocket;
}

/** A link to a real server that can be disconnected or intercepted. */
export class FakeNetworkService implements NetworkService {
  private isOnline = true;
  private interceptor: RequestInterceptor | null = null;
  private socket: WebSocket | undefined;
  private readonly changes = createEmitter<boolean>();

  constructor(
    private readonly clock: FakeClock,
    private readonly options: FakeNetworkOptions,
  ) {}

  readonly httpAdapter: AxiosAdapter = async (request) => {
    if (!this.isOnline) throw new Error(`${request.method} ${request.url}: the fake network is offline`);
    const forwardRequest = (): Promise<AxiosResponse> => this.forwardRequest(request);
    return this.interceptor ? this.interceptor(request, forwardRequest) : forwardRequest();
  };

  createWebSocket(url: string): WebSocket {
    const socket = this.options.createWebSocket?.(url) ?? new WebSocket(url);
    this.socket = socket;
    if (!this.isOnline || this.interceptor) this.dropSocket();
    return socket;
  }

  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) this.dropSocket();
    this.changes.emit(isOnline);
  }

  /** No socket connects while an interceptor is set, so all traffic passes through it. */
  setInterceptor(interceptor: RequestInterceptor | null): void {
    this.interceptor = interceptor;
    if (interceptor) this.dropSocket();
  }

  private dropSocket(): void {
    if (!this.socket) return;
    this.socket.onmessage = null;
    this.socket.close();
  }

  /** Shifts the Date header to the simulated time, or the app would correct a replayed trace to the present. */
  private async forwardRequest(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const transport = this.options.transport ?? axios.getAdapter(axios.defaults.adapter);
    const response = await transport(request);
    if (response.headers.date) {
      const shiftMs = this.clock.getTrueTimeMs() - Date.now();
      response.headers.date = new Date(Date.parse(response.headers.date) + shiftMs).toUTCString();
    }
    return response;
  }
}
