const { name, slug, scheme, orientation, userInterfaceStyle, platforms } =
  require('../../app.json').expo;

module.exports = { name, slug, scheme, orientation, userInterfaceStyle, platforms };
