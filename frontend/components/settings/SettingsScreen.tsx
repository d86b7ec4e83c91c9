import { LEAD_MINUTES } from '@gyd/domain/flights/advice';
import { LANGUAGE_NAMES } from '@gyd/domain/i18n/translation';
import { LANGUAGES } from '@gyd/domain/language';
import { useWords } from '../../hooks/useWords';
import { openPrivacyPage } from '../../services/platform/privacyPage';
import { services } from '../../services/services';
import { useFlights } from '../../stores/flights';
import { useSettings } from '../../stores/settings';
import { Screen, ScreenTitle, TabScroll } from '../navigation/Screen';
import { RoundButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { AlertSettings } from './AlertSettings';
import { LinkRow, SettingGroup, SettingRow } from './SettingRow';

function LanguagePicker() {
  const { t, language: current } = useWords();
  return (
    <Section title={t('settings.language')}>
      <SettingGroup label={t('settings.language')}>
        {LANGUAGES.map((language) => (
          <Touchable
            key={language}
            role="radio"
            aria-checked={language === current}
            onPress={() => useSettings.setState({ language })}
          >
            <SettingRow icon="language-outline" title={LANGUAGE_NAMES[language]}>
              <Icon
                name={language === current ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={language === current ? 'accent' : 'faint'}
              />
            </SettingRow>
          </Touchable>
        ))}
      </SettingGroup>
    </Section>
  );
}

function LeadTime() {
  const { t } = useWords();
  const minutes = useSettings(({ leadMinutes }) => leadMinutes);
  const { least, most, step } = LEAD_MINUTES;
  const stepBy = (change: number) => () => useSettings.setState({ leadMinutes: minutes + change });
  return (
    <Section title={t('settings.trip')}>
      <SettingGroup>
        <SettingRow icon="car-outline" title={t('settings.lead')} subline={t('detail.beforeDeparture', { minutes })}>
          <RoundButton icon="remove" label={t('settings.less')} disabled={minutes <= least} onPress={stepBy(-step)} />
          <RoundButton icon="add" label={t('settings.more')} disabled={minutes >= most} onPress={stepBy(step)} />
        </SettingRow>
      </SettingGroup>
    </Section>
  );
}

export function SettingsScreen() {
  const { t, language } = useWords();
  const isDemo = useFlights(({ demo }) => demo);
  return (
    <Screen>
      <TabScroll>
        <ScreenTitle
          title={t('tabs.settings')}
          subline={`${t('app.name')} · ${t('settings.version', { version: services.device.appVersion })}`}
        />
        <LanguagePicker />
        <LeadTime />
        <AlertSettings />
        <Section title={t('settings.about')}>
          <SettingGroup>
            <SettingRow
              icon="server-outline"
              title={t('settings.source')}
              subline={t(isDemo ? 'settings.sourceDemo' : 'settings.sourceReal')}
            />
            <SettingRow icon="shield-checkmark-outline" title={t('privacy.title')} subline={t('privacy.summary')} />
            <LinkRow
              icon="document-text-outline"
              title={t('settings.privacyPage')}
              onPress={() => openPrivacyPage(language)}
            />
            <SettingRow
              icon="information-circle-outline"
              title={t('settings.independent')}
              subline={t('detail.disclaimer')}
            />
          </SettingGroup>
        </Section>
      </TabScroll>
    </Screen>
  );
}
