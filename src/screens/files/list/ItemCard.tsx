import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';

/** A cell of the grid. Its children get no dividers. */
export function ItemCard({ width, children }: PropsWithChildren<{ width: number }>): ReactElement {
  return (
    <Card style={{ width }}>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
