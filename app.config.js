// The benchmark builds its baseline from the same project with other routes.
module.exports = ({ config }) =>
  process.env.ROUTES ? { ...config, extra: { router: { root: process.env.ROUTES } } } : config
