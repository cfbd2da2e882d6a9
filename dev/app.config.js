const withBasePath = require('../app.config');

module.exports = withBasePath({
  config: {
    name: 'InfuDojo (stand-ins)',
    slug: 'infudojo-stand-ins',
    platforms: ['web'],
    web: { output: 'single' },
  },
});
