import { SWITCHED_KINDS, type SwitchedKind } from '@gyd/domain/alerts/alert';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { openSystemSettings } from '../../services/platform/systemSettings';
import { useAlertStatus } from '../../stores/alertStatus';
import { useSettings } from '../../stores/settings';
import { radius } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SettingGroup, SettingRow } from './SettingRow';

const ICONS: Record<SwitchedKind, IconName> = {
  gate: 'exit-outline',
  checkin: 'briefcase-outline',
  boarding: 'walk-outline',
  time: 'time-outline',
  landed: 'airplane-outline',
};

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
function AlertSwitch({ kind }: { kind: SwitchedKind }) {
  const palette = usePalette();
  const title = useWords().t(`settings.${kind}`);
  const isOn = useSettings(({ alerts }) => alerts[kind]);
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={title}
      onPress={() => useSettings.setState(({ alerts }) => ({ alerts: { ...alerts, [kind]: !isOn } }))}
    >
      <SettingRow icon={ICONS[kind]} title={title}>
        <View
          style={[
            styles.track,
            { backgroundColor: palette[isOn ? 'accentFill' : 'grey'], alignItems: isOn ? 'flex-end' : 'flex-start' },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: palette.onAccent }]} />
        </View>
      </SettingRow>
    </Touchable>
  );
}

export function AlertSettings() {
  const { t } = useWords();
  const permission = useAlertStatus((status) => status.permission) ?? 'undetermined';
  const status = !openSystemSettings && permission === 'granted' ? t('settings.inPage') : t(`settings.${permission}`);
  return (
    <Section title={t('settings.alerts')}>
      <SettingGroup>
        <SettingRow
          icon={permission === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
          title={t('settings.notifications')}
          subline={status}
        />
        {openSystemSettings && (
          <Touchable role="link" onPress={openSystemSettings}>
            <SettingRow icon="settings-outline" title={t('settings.systemSettings')}>
              <Icon name="open-outline" size={18} color="faint" />
            </SettingRow>
          </Touchable>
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

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
