import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A card of rows with a rule between them. */
export function SettingGroup({
  children,
  label,
}: {
  children: ReactNode;
  /** Makes the rows one choice. */ label?: string;
}) {
  const { outline } = usePalette();
  return (
    <Card role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && [styles.ruled, { borderColor: outline }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

interface Props {
  icon: IconName;
  title: string;
  subline?: string;
  /** The row's control. */
  children?: ReactNode;
}

export function SettingRow({ icon, title, subline, children }: Props) {
  return (
    <View style={styles.row}>
      <View style={[styles.disc, { backgroundColor: usePalette().raised }]}>
        <Icon name={icon} size={18} color="accent" />
      </View>
      <View style={styles.words}>
        <Text type="control">{title}</Text>
        {subline ? (
          <Text type="secondary" color="soft">
            {subline}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** A row that leads out of the app. */
export function LinkRow({ onPress, ...row }: Omit<Props, 'children'> & { onPress: () => void }) {
  return (
    <Touchable role="link" onPress={onPress}>
      <SettingRow {...row}>
        <Icon name="open-outline" size={18} color="faint" />
      </SettingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, borderRadius: radius.group },
  ruled: { borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: space.md, paddingVertical: 10 },
  disc: { width: 36, height: 36, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
});
