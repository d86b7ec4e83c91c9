module.exports = (config) => ({
  type: 'notification-service',
  name: 'AlertSwitches',
  bundleIdentifier: '.alert-switches',
  deploymentTarget: '16.4',
  entitlements: { 'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`] },
});
