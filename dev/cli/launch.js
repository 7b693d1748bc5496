const { buildBundle } = require('./bundle');

buildBundle().then(require);
