import { useLocalSearchParams } from 'expo-router';
import { ScoreDetailScreen } from '@/features/score-detail/score-detail-screen';

export default function ScoreRoute() {
  const { kind, date, hour } = useLocalSearchParams<{
    kind: string;
    date?: string;
    hour?: string;
  }>();
  return <ScoreDetailScreen kind={kind} date={date} hour={hour} />;
}
