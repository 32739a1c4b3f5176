const metroConfig = require('../metro.shared');
const withoutUnusedCode = require('../scripts/without-unused-code');

module.exports = withoutUnusedCode(metroConfig(__dirname));
