import type { ExpoConfig } from "expo/config";

const APP_IDENTIFIER = "app.dabba.mobile";
const PRIMARY_COLOR = "#386641";
const SPLASH_IMAGE = "./assets/splash-icon.png";

/**
 * Never shown, because the system photo picker needs no permission. App Store Connect rejects a
 * binary that links the Photos framework without it.
 */
const PHOTO_READ_PERMISSION_TEXT = "Dabba adds the photos you choose to your cooking log.";

/** The address is inlined into the bundle, so a release built without it cannot be repaired. */
function assertApiUrl(): void {
  const { NODE_ENV, EAS_BUILD, EXPO_PUBLIC_API_URL: apiUrl = "" } = process.env;
  const isDevEntry = process.execArgv.includes("--conditions=dev-entry");
  const isProductionBuild = !isDevEntry && (NODE_ENV === "production" || EAS_BUILD === "true");
  const isHttpUrl = /^https?:\/\//.test(apiUrl) && URL.canParse(apiUrl);

  if (isProductionBuild && !isHttpUrl) {
    throw new Error(
      "A production build requires EXPO_PUBLIC_API_URL to be the server's URL, such as " +
        `https://api.example.com, but received ${JSON.stringify(apiUrl)}. ` +
        "Set it in the build environment or in apps/mobile/.env (see .env.example).",
    );
  }
}

export default function createAppConfig(): ExpoConfig {
  assertApiUrl();

  return {
    name: "Dabba",
    slug: "dabba",
    scheme: "dabba",
    version: "1.0.0",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    primaryColor: PRIMARY_COLOR,
    experiments: { typedRoutes: true },
    extra: { privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL },
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      // Lets a step timer's notification through a Focus mode and the scheduled summary.
      entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    },
    android: {
      package: APP_IDENTIFIER,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/monochrome-icon.png",
        backgroundColor: PRIMARY_COLOR,
      },
      // Google Play reserves the automatically granted USE_EXACT_ALARM for clock and calendar apps.
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      // Declared by libraries or the project template. WRITE_EXTERNAL_STORAGE stays, because
      // expo-media-library requests it to save an image before Android 13.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "com.google.android.c2dm.permission.RECEIVE",
      ],
    },
    web: { output: "single" },
    plugins: [
      "expo-router",
      "expo-iap",
      [
        "@sentry/react-native/expo",
        { organization: process.env.SENTRY_ORG ?? "", project: process.env.SENTRY_PROJECT ?? "" },
      ],
      [
        "expo-splash-screen",
        {
          image: SPLASH_IMAGE,
          imageWidth: 160,
          backgroundColor: "#F4F6F1",
          dark: { image: SPLASH_IMAGE, backgroundColor: "#111611" },
        },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission: "Dabba uses the camera to add a photo of your curry to its log.",
          photosPermission: PHOTO_READ_PERMISSION_TEXT,
          microphonePermission: false,
        },
      ],
      [
        "expo-media-library",
        {
          savePhotosPermission: "Dabba saves the recipe cards you make to your photos.",
          photosPermission: PHOTO_READ_PERMISSION_TEXT,
          granularPermissions: [],
        },
      ],
      [
        "expo-notifications",
        {
          icon: "./assets/notification-icon.png",
          color: PRIMARY_COLOR,
          enableRemoteNotifications: false,
        },
      ],
    ],
  };
}
