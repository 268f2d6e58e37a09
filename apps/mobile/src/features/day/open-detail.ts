import { router } from 'expo-router';

type Detail =
  '/score/recovery' | '/score/strain' | '/score/stress' | '/sleep' | '/reserve' | '/vitals';

export const openDetail = (path: Detail, date: string) => router.push(`${path}?date=${date}`);
