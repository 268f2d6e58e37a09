import { Row } from '@/components/row';
import { Text } from '@/components/text';

/** A name and its figure, at either end of a line. */
export function FigureLine({ name, figure }: { name: string; figure: string }) {
  return (
    <Row spread wrap gap="xs">
      <Text variant="strong">{name}</Text>
      <Text variant="value">{figure}</Text>
    </Row>
  );
}
