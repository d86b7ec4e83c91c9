import { StyleSheet, View } from 'react-native';
import { tinted, type Tone } from '../../theme/palettes';
import { radius, size, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface StripProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  /** For news that must not be missed. */
  isLoud?: boolean;
  /** With one, the whole strip is its button. */
  action?: { label: string; run: () => void };
  testID?: string;
}

/** A tinted, outlined line: a banner or a note. */
export function Strip({ icon, text, tone = 'accent', isLoud, action, testID }: StripProps) {
  const style = [styles.strip, tinted(usePalette(), tone)];
  const content = (
    <>
      <Icon name={icon} size={16} color={tone} />
      <Text type={isLoud ? 'control' : 'secondary'} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Text type="control" color={tone} style={styles.action}>
          {action.label}
        </Text>
      )}
    </>
  );
  return action ? (
    <Touchable testID={testID} onPress={action.run} style={style}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  text: { flex: 1 },
  action: { maxWidth: '40%', textAlign: 'right', fontSize: 13 },
});
