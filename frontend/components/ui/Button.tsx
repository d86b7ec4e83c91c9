import { StyleSheet } from 'react-native';
import { radius, size, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  testID?: string;
}

export function Button({ label, icon, outlined, ...rest }: Props & { outlined?: boolean; once?: boolean }) {
  const palette = usePalette();
  const color = outlined ? 'accent' : 'onAccent';
  return (
    <Touchable
      {...rest}
      style={[
        styles.button,
        {
          backgroundColor: palette[outlined ? 'chip' : 'accentFill'],
          borderColor: palette[outlined ? 'accent' : 'accentFill'],
        },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text type="row" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function RoundButton({ label, icon, ...rest }: Props & { icon: IconName; disabled?: boolean }) {
  const palette = usePalette();
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.round, { backgroundColor: palette.card, borderColor: palette.outline }]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: radius.pill } as const;
const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    flexShrink: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  round: { ...centred, width: size.target, height: size.target },
});
