import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';
import { palettes } from '@/theme/colors';

export const colours = palettes.dark;

export function Line({
  size = 15,
  colour = colours.text,
  children,
}: {
  size?: number;
  colour?: string;
  children: ReactNode;
}) {
  return <Text style={{ fontSize: size, color: colour, textAlign: 'center' }}>{children}</Text>;
}

export function WatchButton({ label, onPress }: { label: string; onPress(): void }) {
  const style = { padding: 13, borderRadius: 22, backgroundColor: colours.control };
  return (
    <Pressable role="button" onPress={onPress} style={style}>
      <Line>{label}</Line>
    </Pressable>
  );
}
