import { startHttpServer } from "./http-server";
import { checkServices } from "./service-check";

it("says in one line, without the password, that PostgreSQL does not answer", async () => {
  const otherService = await startHttpServer((_request, response) => response.end());
  const { host } = new URL(otherService.url);

  const check = checkServices({
    databaseUrl: `postgres://ada:secret@${host}/postgres`,
    redisUrl: `redis://${host}`,
  });

  await expect(check.finally(otherService.stop)).rejects.toThrow(
    /^PostgreSQL does not answer at 127\.0\.0\.1:\d+ \(.+\)\. Start it, or set DATABASE_URL in \.env\.$/,
  );
});
