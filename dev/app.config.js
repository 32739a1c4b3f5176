const { name, slug, scheme, version, userInterfaceStyle } = require('../app.config');

module.exports = { name, slug, scheme, version, userInterfaceStyle, web: { output: 'single' } };
