const path = require('node:path');

module.exports = {
  dependencies: {
    // Delete the next line to build without tips.
    'tip-billing': { root: path.join(__dirname, 'modules/tip-billing') },
  },
};
