import Constants from 'expo-constants';

/** One number for iOS, Android and the web. No update arrives over the air, so it is the binary's. */
export const installedBuild = Number(Constants.expoConfig?.extra?.build);
