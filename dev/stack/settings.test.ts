import { parseSettings } from "./settings";

it("runs tests on the server of DATABASE_URL, through its postgres database", () => {
  const settings = parseSettings({
    DATABASE_URL: "postgres://ada:secret@db.test:5433/trucks?sslmode=require",
  });

  expect(settings.test.databaseUrl).toBe("postgres://ada:secret@db.test:5433/postgres?sslmode=require");
});

it("treats an empty variable as unset", () => {
  expect(parseSettings({ DATABASE_URL: "", SERVER_PORT: "" })).toEqual(parseSettings({}));
});

it("overrides a port", () => {
  expect(parseSettings({ DESK_PORT: "3000" }).ports.desk).toBe(3000);
});

it.each(["0", "80.5", "70000", "http"])("names the variable whose port is %p", (port) => {
  expect(() => parseSettings({ DESK_PORT: port })).toThrow(
    `DESK_PORT must be a port from 1 to 65535, but is "${port}".`,
  );
});

it.each(["DATABASE_URL", "REDIS_URL"])("names %s when it is no URL", (name) => {
  expect(() => parseSettings({ [name]: "host=localhost user=ada" })).toThrow(`${name} must be a URL`);
});
