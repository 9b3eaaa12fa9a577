import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const OPEN_ACTIVITY_LINK = `    if let href = userActivity.userInfo?["href"] as? String, let url = URL(string: href) {
      return self.application(application, open: url, options: [:])
    }`;

/**
 * expo-router announces a Handoff with an event, which is lost if JavaScript has not started yet. Opening the
 * activity's link instead also records it as the launch URL.
 */
const withHandoffLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'handoff-launch',
      src: delegateConfig.modResults.contents,
      newSrc: OPEN_ACTIVITY_LINK,
      anchor: /RCTLinkingManager\.application\(application, continue: userActivity/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });

export default withHandoffLaunch;
