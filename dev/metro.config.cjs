module.exports = require('@graat/frontend/bundling.cjs')(__dirname);
