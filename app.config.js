// The web build sets a base path, which scripts/web/relocate.ts then makes relative.
module.exports = ({ config }) => ({
  ...config,
  experiments: { baseUrl: process.env.INFUDOJO_BASE_PATH },
});
