import { SWITCHED_KINDS, type SwitchedKind } from '@gyd/domain/alerts/alert';
import { Platform, StyleSheet, Switch } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { openSystemSettings } from '../../services/platform/systemSettings';
import { useAlertStatus } from '../../stores/alertStatus';
import { useSettings } from '../../stores/settings';
import { usePalette } from '../../theme/usePalette';
import type { IconName } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LinkRow, SettingGroup, SettingRow } from './SettingRow';

const ICONS: Record<SwitchedKind, IconName> = {
  gate: 'exit-outline',
  checkin: 'briefcase-outline',
  boarding: 'walk-outline',
  time: 'time-outline',
  landed: 'airplane-outline',
};

/** React Native for Web colours the thumb of a switch that is on by a prop of its own. */
const onWeb = (color: string) => Platform.select({ web: { activeThumbColor: color } });

/** The whole row takes a tap. Only the switch is a stop for a keyboard or screen reader. */
function AlertSwitch({ kind }: { kind: SwitchedKind }) {
  const palette = usePalette();
  const title = useWords().t(`settings.${kind}`);
  const isOn = useSettings(({ alerts }) => alerts[kind]);
  const turn = (value: boolean) => useSettings.setState(({ alerts }) => ({ alerts: { ...alerts, [kind]: value } }));
  return (
    <Touchable role={undefined} accessible={false} tabIndex={-1} onPress={() => turn(!isOn)}>
      <SettingRow icon={ICONS[kind]} title={title}>
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={turn}
          trackColor={{ true: palette.accentFill, false: palette.grey }}
          thumbColor={palette.onAccent}
          {...onWeb(palette.onAccent)}
          style={styles.control}
        />
      </SettingRow>
    </Touchable>
  );
}

export function AlertSettings() {
  const { t } = useWords();
  const permission = useAlertStatus((status) => status.permission) ?? 'undetermined';
  const isUnavailable = useAlertStatus((status) => status.isUnavailable);
  const whenAllowed = isUnavailable ? 'unavailable' : openSystemSettings ? 'granted' : 'inPage';
  return (
    <Section title={t('settings.alerts')}>
      <SettingGroup>
        <SettingRow
          icon={permission === 'denied' || isUnavailable ? 'notifications-off-outline' : 'notifications-outline'}
          title={t('settings.notifications')}
          subline={t(`settings.${permission === 'granted' ? whenAllowed : permission}`)}
        />
        {openSystemSettings && (
          <LinkRow icon="settings-outline" title={t('settings.systemSettings')} onPress={openSystemSettings} />
        )}
      </SettingGroup>
      <SettingGroup>
        {SWITCHED_KINDS.map((kind) => (
          <AlertSwitch key={kind} kind={kind} />
        ))}
      </SettingGroup>
      <Text type="secondary" color="faint">
        {t('settings.always')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({ control: Platform.select({ web: { height: 24 }, default: {} }) });
