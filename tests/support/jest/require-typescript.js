const { register } = require("tsx/cjs/api");

/** Jest loads environments and global hooks outside its sandbox, where nothing resolves the `@/` alias. */
function requireTypeScript(modulePath) {
  const unregister = register();
  try {
    return require(modulePath);
  } finally {
    unregister();
  }
}

module.exports = { requireTypeScript };
