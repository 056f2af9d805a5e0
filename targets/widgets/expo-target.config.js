const { colors } = require('../../theme.config');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'Widgets',
  displayName: config.name,
  bundleIdentifier: '.widgets',
  deploymentTarget: '17.0',
  entitlements: { 'com.apple.security.application-groups': [config.extra.appGroup] },
  colors: {
    $widgetBackground: colors.card,
    $accent: colors['primary-text'],
    ink: colors.ink,
    muted: colors.muted,
  },
});
