import { capitals } from '@gyd/domain/language';
import type { ReactNode } from 'react';
import { StyleSheet, type TextProps, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import type { ColorRole } from '../../theme/palettes';
import { space } from '../../theme/scales';
import { Text } from './Text';

export function Capitals({ children, color = 'faint', ...rest }: TextProps & { children: string; color?: ColorRole }) {
  return (
    <Text type="capitals" color={color} {...rest}>
      {capitals(children, useWords().language)}
    </Text>
  );
}

export function Section({ title, children, testID }: { title: string; children: ReactNode; testID?: string }) {
  return (
    <View style={styles.section} testID={testID}>
      <Capitals role="heading" aria-level={2}>
        {title}
      </Capitals>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.sm } });
