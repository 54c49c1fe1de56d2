module.exports = require('../app.shared')('..');
