import { router } from 'expo-router';

/** Closes every screen above the Log tab. */
export const backToLog = () => router.dismissTo('/log');
