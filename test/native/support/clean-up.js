const { rmSync } = require('node:fs');

module.exports = async () => rmSync(process.env.DAYMARK_NATIVE, { recursive: true });
