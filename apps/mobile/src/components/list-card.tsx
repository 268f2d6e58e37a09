import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { space } from '@/theme';
import { Card } from './card';

/** A card of rows with a hairline between them. */
export function ListCard({ children, testID }: { children: ReactNode; testID?: string }) {
  return (
    <Card style={styles.list} testID={testID}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { marginLeft: space.lg },
});
