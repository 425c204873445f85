module.exports = require('@graat/frontend/babel.config.cjs');
