import {readProjectFile} from '../projectFiles';

it.each([
  [
    'a widget tapped while the app runs',
    'AppDelegate.swift',
    'RCTLinkingManager.application(',
  ],
  [
    'a reminder tapped while the app runs',
    'NotificationDelegate.swift',
    'RCTLinkingManager.application(',
  ],
  [
    'a reminder that launches the app',
    'AppDelegate.swift',
    'launchOptions: ReminderLink.addURL(',
  ],
])('React Native is given the link of %s', (_, fileName, expectedCode) => {
  expect(readProjectFile(`ios/Whichback/${fileName}`)).toContain(expectedCode);
});
