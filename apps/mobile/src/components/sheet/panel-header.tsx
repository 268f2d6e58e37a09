import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { IconButton } from '../icon-button';
import { Row } from '../row';
import { Text } from '../text';

export interface PanelProps {
  title: string;
  onClose: () => void;
}

export function PanelHeader({ title, onClose }: PanelProps) {
  return (
    <Row style={styles.header}>
      <Text variant="figure" heading={2} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.xl, paddingRight: space.sm },
  title: { flex: 1 },
});
