module.exports = {
  name: 'InfuDojo (stand-ins)',
  slug: 'infudojo-stand-ins',
  platforms: ['web'],
  web: { output: 'single' },
  experiments: { baseUrl: process.env.INFUDOJO_BASE_PATH },
};
