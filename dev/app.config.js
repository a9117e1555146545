const rootConfig = require('../app.json');

// The root's config, with its relative paths resolved from this directory.
module.exports = JSON.parse(JSON.stringify(rootConfig), (_key, value) =>
    typeof value === 'string' && value.startsWith('./') ? `.${value}` : value,
);
