import {readProjectFile} from '../contracts';

// Swift overrides these by name, so after a rename in React Native the app
// would still compile, and would lose the link of a tapped reminder.
test.each([
  {
    hook: 'the module class lookup',
    appFile: 'AppDelegate.swift',
    appCode: '@objc(getModuleClassFromName:)',
    libraryFile: 'Libraries/AppDelegate/RCTReactNativeFactory.mm',
    libraryCode: /\[_delegate getModuleClassFromName:name\]/,
  },
  {
    hook: 'the linking module name',
    appFile: 'AppDelegate.swift',
    appCode: '== "LinkingManager"',
    libraryFile: 'Libraries/LinkingIOS/RCTLinkingPlugins.mm',
    libraryCode: /"LinkingManager"/,
  },
  {
    hook: 'the initial URL selector',
    appFile: 'DeepLinks.swift',
    appCode: '@objc(getInitialURL:reject:)',
    libraryFile: 'Libraries/LinkingIOS/RCTLinkingManager.mm',
    libraryCode: /getInitialURL ?:.+resolve reject ?:/,
  },
])('the app and React Native agree on $hook', ({appFile, appCode, libraryFile, libraryCode}) => {
  expect(readProjectFile(`ios/Whichback/${appFile}`)).toContain(appCode);
  expect(readProjectFile(`node_modules/react-native/${libraryFile}`)).toMatch(libraryCode);
});
