module.exports = require("./apps/mobile/jest.config");
