import createAppConfig from "@/app.config";
import { LANGUAGES } from "@/common/i18n/languages";

function createConfig(environment: NodeJS.ProcessEnv) {
  jest.replaceProperty(process, "env", environment);
  return createAppConfig();
}

it.each([undefined, "", "http://kilopost.test", "kilopost.test", "https://kilopost.test/desk/"])(
  "fails a release build whose server address is %p",
  (serverUrl) => {
    expect(() => createConfig({ NODE_ENV: "production", KILOPOST_SERVER_URL: serverUrl })).toThrow(
      "KILOPOST_SERVER_URL must be the server's HTTPS address",
    );
  },
);

it("removes surrounding spaces and a trailing slash from the server address", () => {
  const config = createConfig({ NODE_ENV: "production", KILOPOST_SERVER_URL: " https://kilopost.test/ " });

  expect(config.extra?.serverUrl).toBe("https://kilopost.test");
});

it("lets a development build use HTTP", () => {
  const config = createConfig({ NODE_ENV: "development", KILOPOST_SERVER_URL: "http://192.0.2.10:8080" });

  expect(config.extra?.serverUrl).toBe("http://192.0.2.10:8080");
});

it("tells the app which platform has a Maps key", () => {
  const config = createConfig({ NODE_ENV: "development", GOOGLE_MAPS_IOS_KEY: "key" });

  expect(config.extra).toMatchObject({ hasAndroidMapKey: false, hasIosMapKey: true });
});

it("refuses a build number that is no integer", () => {
  expect(() => createConfig({ NODE_ENV: "development", KILOPOST_BUILD_NUMBER: "1.2" })).toThrow(
    'KILOPOST_BUILD_NUMBER must be a positive integer, but is "1.2".',
  );
});

it("has permission texts for every language of the app", () => {
  expect(Object.keys(createConfig({ NODE_ENV: "development" }).locales!)).toEqual(LANGUAGES);
});
