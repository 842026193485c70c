import { readFileSync } from 'node:fs';

function readProjectFile(path: string): string {
  return readFileSync(`${__dirname}/../${path}`, 'utf8');
}

test('the iOS scene manifest names a delegate class that Expo declares', () => {
  const [, className] =
    /<key>UISceneDelegateClassName<\/key>\s*<string>(\w+)<\/string>/.exec(
      readProjectFile('ios/Stoopsweep/Info.plist'),
    ) ?? [];

  expect(
    readProjectFile('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  ).toContain(`@objc(${className})`);
});
