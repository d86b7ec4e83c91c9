import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Capitals } from '../ui/Section';

interface Props {
  label: string;
  /** Stands beside the label. */
  mark?: ReactNode;
  atEnd?: boolean;
  children: ReactNode;
}

/** A labelled value on the boarding pass. */
export function Fact({ label, mark, atEnd, children }: Props) {
  return (
    <View style={[styles.fact, atEnd && styles.atEnd]}>
      <View style={styles.line}>
        <Capitals style={styles.fact}>{label}</Capitals>
        {mark}
      </View>
      <View style={styles.line}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: '100%' },
  atEnd: { alignItems: 'flex-end' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
