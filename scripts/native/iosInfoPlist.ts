import {
  findMismatches,
  findMissing,
  IOS_PERMISSIONS,
  URL_SCHEME,
} from './expectations';
import {findCaptures, type ProjectFiles} from './projectFiles';

const APP_PLIST_PATH = 'ios/Maju/Info.plist';
const WIDGET_PLIST_PATH = 'ios/MajuWidget/Info.plist';
/** The icon pod copies this file into the app, and iOS loads it only if `UIAppFonts` lists it. */
const ICON_FONT_FILE_NAME = 'Ionicons.ttf';

export const USAGE_DESCRIPTION_KEYS = IOS_PERMISSIONS.map(
  name => `NS${name}UsageDescription`,
);

interface InfoPlist {
  CFBundleURLTypes?: {CFBundleURLSchemes: string[]}[];
  NSAppTransportSecurity?: {NSAllowsArbitraryLoads?: boolean};
  NSExtension?: {NSExtensionPointIdentifier?: string};
  UIAppFonts?: string[];
  UIApplicationSceneManifest?: {
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: {UISceneDelegateClassName: string}[];
    };
  };
  UILaunchStoryboardName?: string;
  UISupportedInterfaceOrientations?: string[];
}

export function checkIosInfoPlists(files: ProjectFiles): string[] {
  const app = files.readPlist<InfoPlist>(APP_PLIST_PATH);
  const widget = files.readPlist<InfoPlist>(WIDGET_PLIST_PATH);
  const schemes = app.CFBundleURLTypes?.flatMap(
    type => type.CFBundleURLSchemes,
  );
  const scene =
    app.UIApplicationSceneManifest?.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication[0];
  const [permissionHandlers = ''] = findCaptures(
    files.readText('ios/Podfile'),
    /^setup_permissions\((.*)\)/gm,
  );

  return [
    ...findMissing(APP_PLIST_PATH, USAGE_DESCRIPTION_KEYS, Object.keys(app)),
    ...findMissing(
      'ios/Podfile setup_permissions',
      IOS_PERMISSIONS,
      findCaptures(permissionHandlers, /'(\w+)'/g),
    ),
    ...findMissing(
      `${APP_PLIST_PATH} URL schemes`,
      [URL_SCHEME],
      schemes ?? [],
    ),
    ...findMissing(
      `${APP_PLIST_PATH} UIAppFonts`,
      [ICON_FONT_FILE_NAME],
      app.UIAppFonts ?? [],
    ),
    ...findMismatches(APP_PLIST_PATH, {
      NSAllowsArbitraryLoads: {
        actual: app.NSAppTransportSecurity?.NSAllowsArbitraryLoads,
        expected: false,
      },
      UILaunchStoryboardName: {
        actual: app.UILaunchStoryboardName,
        expected: 'LaunchScreen',
      },
      UISceneDelegateClassName: {
        actual: scene?.UISceneDelegateClassName,
        expected: '$(PRODUCT_MODULE_NAME).SceneDelegate',
      },
      UISupportedInterfaceOrientations: {
        actual: app.UISupportedInterfaceOrientations?.join(),
        expected: 'UIInterfaceOrientationPortrait',
      },
    }),
    ...findMismatches(WIDGET_PLIST_PATH, {
      NSExtensionPointIdentifier: {
        actual: widget.NSExtension?.NSExtensionPointIdentifier,
        expected: 'com.apple.widgetkit-extension',
      },
    }),
  ];
}
