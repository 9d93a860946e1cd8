import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Card, Hairline } from './Card';
import { Text } from './Text';

interface SectionProps {
  label: string;
  /** The children are rows, which run to the card's edges with hairlines between them. */
  rows?: boolean;
  footnote?: string;
  children: ReactNode;
}

/** A card under a small label. */
export function Section({ label, rows, footnote, children }: SectionProps): ReactNode {
  const divided = (): ReactNode =>
    Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ));
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.aside}>
        {label}
      </Text>
      <Card flush={rows}>{rows ? divided() : children}</Card>
      {footnote !== undefined && (
        <Text variant="note" style={styles.aside}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  aside: { paddingHorizontal: space.sm },
});
