import { randomBytes } from "node:crypto";
import { chmod, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import type { QueryResultRow } from "pg";

import { OPERATOR_ACCOUNT } from "@/dev/seed/accounts";
import { runQuery } from "@/dev/stack/database";
import { buildServer, createOperator, type ServerCommand } from "@/dev/stack/server-process";
import { ROOT_DIRECTORY } from "@/dev/stack/settings";

import {
  createPrivatePostgres,
  createPrivateRedis,
  getLoopbackPort,
  type PrivateService,
} from "./private-services";
import { Replica } from "./replica";

/** Persists between runs, so that Go links an unchanged server only once. */
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache/installation");
/** Lets the cluster's owner, who can be another user, reach its subdirectory. */
const DIRECTORY_MODE = 0o711;

/** The built server with a PostgreSQL and a Redis of its own, in a temporary directory. It needs Linux. */
export class Installation {
  readonly photoDirectory: string;
  private readonly replicas: Replica[] = [];
  private readonly jwtSecret = randomBytes(32).toString("hex");

  constructor(
    readonly directory: string,
    readonly postgres: PrivateService,
    readonly redis: PrivateService,
  ) {
    this.photoDirectory = path.join(directory, "photos");
  }

  /** Starts the services, migrates the database and creates OPERATOR_ACCOUNT. */
  async start(): Promise<void> {
    const command = this.createCommand();
    await buildServer(command.binaryPath);
    await this.postgres.start();
    await this.redis.start();
    await createOperator(command, OPERATOR_ACCOUNT);
  }

  /** Every setting that `environment` omits has the server's default. */
  async startReplica(environment: Record<string, string> = {}): Promise<Replica> {
    const command = this.createCommand({
      HTTP_ADDRESS: `127.0.0.1:${await getLoopbackPort()}`,
      METRICS_ADDRESS: `127.0.0.1:${await getLoopbackPort()}`,
      ...environment,
    });
    const replica = new Replica(command);
    this.replicas.push(replica);
    await replica.start();
    return replica;
  }

  async runSql<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]> {
    return (await runQuery(this.postgres.url, sql, values)).rows;
  }

  async dispose(): Promise<void> {
    await Promise.all(this.replicas.map((replica) => replica.stop("SIGKILL")));
    await Promise.all([this.postgres.stop("SIGQUIT"), this.redis.stop("SIGKILL")]);
    await rm(this.directory, { recursive: true });
  }

  private createCommand(environment: Record<string, string> = {}): ServerCommand {
    return {
      binaryPath: path.join(BUILD_DIRECTORY, "kilopost"),
      environment: {
        DATABASE_URL: this.postgres.url,
        REDIS_URL: this.redis.url,
        JWT_SECRET: this.jwtSecret,
        PHOTO_DIRECTORY: this.photoDirectory,
        // The developer's environment may name real services, which generated load must not reach.
        SMTP_URL: "",
        WEATHER_URL: "",
        MAP_STYLE_URL: "",
        ...environment,
      },
    };
  }
}

export async function startInstallation(): Promise<Installation> {
  const directory = await mkdtemp(path.join(tmpdir(), "kilopost-installation-"));
  await chmod(directory, DIRECTORY_MODE);
  const postgres = await createPrivatePostgres(path.join(directory, "postgres"));
  const installation = new Installation(directory, postgres, await createPrivateRedis(directory));
  await installation.start().catch(async (error) => {
    await installation.dispose();
    throw error;
  });
  return installation;
}
