import type { AxiosAdapter, InternalAxiosRequestConfig } from "axios";

import type { Delivery, ErrorCode, LoginRequest, RegisterRequest, Session, User } from "@/common/api";
import { normalizeDeliveryCode } from "@/common/delivery/delivery-code";
import { hasEnded } from "@/common/delivery/status";
import { createLocalError } from "@/lib/runtime/local-error";

interface FakeResponse {
  status: number;
  data: unknown;
}

/**
 * Serves the health, account and join routes from memory; pass `transport` to `createFakeDevice`. Any other route is 503,
 * so what the app sends there stays queued.
 */
export class FakeApi {
  private readonly accounts: { user: User; password: string }[] = [];
  private readonly deliveries: Delivery[] = [];

  readonly transport: AxiosAdapter = async (request) => ({
    ...this.routeRequest(request),
    statusText: "",
    headers: { "kilopost-api": "1" },
    config: request,
  });

  addDriver({ email, password, displayName, phone = null, language = "en" }: RegisterRequest): User {
    const user: User = {
      id: crypto.randomUUID(),
      email: email.trim().toLowerCase(),
      role: "driver",
      displayName,
      phone,
      language,
      state: "active",
      createdAt: new Date().toISOString(),
    };
    this.accounts.push({ user, password });
    return user;
  }

  addDelivery(delivery: Delivery): void {
    this.deliveries.push({ ...delivery });
  }

  private routeRequest(request: InternalAxiosRequestConfig): FakeResponse {
    const { pathname } = new URL(String(request.url));
    const body = typeof request.data === "string" ? JSON.parse(request.data) : {};
    if (pathname === "/healthz") return { status: 200, data: {} };
    if (pathname === "/auth/register") return this.registerDriver(body);
    if (pathname === "/auth/login") return this.logIn(body);

    const token = body.refreshToken ?? String(request.headers.getAuthorization()).replace("Bearer ", "");
    const user = this.accounts.find((account) => account.user.id === token)?.user;
    if (!user) return createErrorResponse(401, "unauthorized");
    if (pathname === "/auth/refresh") return createSessionResponse(user);
    if (pathname === "/deliveries/join") return this.joinDelivery(user, body.code);
    if (pathname === "/me/active-delivery") return this.getActiveDelivery(user);
    return createErrorResponse(503, "service_unavailable");
  }

  private findAccount(email: string): { user: User; password: string } | undefined {
    return this.accounts.find(({ user }) => user.email === email.trim().toLowerCase());
  }

  private registerDriver(details: RegisterRequest): FakeResponse {
    if (this.findAccount(details.email)) return createErrorResponse(409, "email_taken");
    return { ...createSessionResponse(this.addDriver(details)), status: 201 };
  }

  private logIn({ email, password }: LoginRequest): FakeResponse {
    const account = this.findAccount(email);
    if (account?.password !== password) return createErrorResponse(401, "invalid_credentials");
    return createSessionResponse(account.user);
  }

  private joinDelivery({ id, displayName, phone }: User, code: string): FakeResponse {
    const delivery = this.deliveries.find((candidate) => candidate.code === normalizeDeliveryCode(code));
    if (!delivery) return createErrorResponse(404, "code_not_found");
    if (delivery.driverId && delivery.driverId !== id) return createErrorResponse(409, "code_in_use");
    delivery.driverId = id;
    delivery.driver = { id, displayName, phone };
    if (delivery.status === "ASSIGNED" && delivery.checklist.length === 0) delivery.status = "CHECKLIST_DONE";
    return { status: 200, data: { ...delivery } };
  }

  private getActiveDelivery(user: User): FakeResponse {
    const delivery = this.deliveries.find(
      (candidate) => candidate.driverId === user.id && !hasEnded(candidate),
    );
    return { status: 200, data: { delivery: delivery ?? null } };
  }
}

/** Both tokens are the user's ID. */
function createSessionResponse(user: User): FakeResponse {
  const session: Session = { accessToken: user.id, refreshToken: user.id, user };
  return { status: 200, data: session };
}

function createErrorResponse(status: number, code: ErrorCode): FakeResponse {
  return { status, data: createLocalError(code, "refused by the API fake", status).details };
}
