// Only a development build reaches the network: it loads its code from Metro.
const network = process.env.APP_VARIANT === 'development' ? [] : ['android.permission.INTERNET'];

module.exports = ({ config }) => ({
  ...config,
  android: {
    ...config.android,
    blockedPermissions: [...config.android.blockedPermissions, ...network],
  },
  // The web build sets a base path, which scripts/web/relocate.ts then makes relative.
  experiments: { baseUrl: process.env.INFUDOJO_BASE_PATH },
});
