module.exports = async function tearDownJestRun() {
  await globalThis.tearDownTestRun();
};
