import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Out of sight and reach while `covered`, but still laid out, so that a list keeps its place. */
export function Coverable({ covered, style, ...rest }: ViewProps & { covered: boolean }): ReactNode {
  return (
    <View
      {...rest}
      {...{ inert: covered }}
      aria-hidden={covered}
      style={[style, covered && styles.covered]}
    />
  );
}

const styles = StyleSheet.create({ covered: { opacity: 0, pointerEvents: 'none' } });
