const path = require('node:path');
const rootConfig = require('../app.json');

// The root's config, with its relative paths resolved against the root.
module.exports = JSON.parse(JSON.stringify(rootConfig), (_key, value) =>
    typeof value === 'string' && value.startsWith('./') ? path.resolve(__dirname, '..', value) : value,
);
