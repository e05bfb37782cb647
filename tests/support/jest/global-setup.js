const { requireTypeScript } = require("./require-typescript");

module.exports = async function setUpJestRun() {
  const { setUpTestRun } = requireTypeScript("../test-run.ts");
  globalThis.tearDownTestRun = await setUpTestRun();
};
