import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageChoice } from '@/components/ui/LanguageChoice';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { wordsFor } from '@/lib/i18n';
import { choosePreference, LENGTH_UNITS, THEMES, usePreferences } from '@/lib/stores/preferences';

import { BackupTopics } from './BackupTopics';
import { PreparedByField } from './PreparedByField';
import { Topic } from './Topic';
import { TopicGroup } from './TopicGroup';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { labelLang, theme, lengthUnit } = usePreferences();

  const wordsOf = (
    topic: 'language' | 'theme' | 'lengthUnit' | 'angles' | 'privacy',
  ): { title: string; description: string } => ({
    title: t(`settings.${topic}.title`),
    description: t(`settings.${topic}.description`),
  });

  return (
    <Screen back title={t('settings.title')}>
      <BackupTopics />
      <TopicGroup title={t('settings.preferences')}>
        <PreparedByField />
        <Topic icon="translate" tone="primary" {...wordsOf('language')}>
          <LanguageChoice value={labelLang} onChange={(chosen) => choosePreference({ labelLang: chosen })} />
        </Topic>
        <Topic icon="ruler" tone="primary" {...wordsOf('lengthUnit')}>
          <Segmented
            label={t('settings.lengthUnit.title')}
            options={LENGTH_UNITS.map((value) => ({ value, label: t(`settings.lengthUnit.${value}`) }))}
            value={lengthUnit}
            onChange={(chosen) => choosePreference({ lengthUnit: chosen })}
          />
        </Topic>
        <Topic icon="theme-light-dark" tone="primary" {...wordsOf('theme')}>
          <Segmented
            label={t('settings.theme.title')}
            options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
            value={theme}
            onChange={(chosen) => choosePreference({ theme: chosen })}
          />
        </Topic>
      </TopicGroup>
      <TopicGroup title={t('settings.about')}>
        <Topic icon="compass-outline" tone="info" {...wordsOf('angles')} />
        <Topic icon="shield-lock-outline" tone="success" {...wordsOf('privacy')} />
        <Topic
          icon="scale-balance"
          tone="warning"
          title={t('settings.disclaimer')}
          description={wordsFor('en')('disclaimer')}
        />
      </TopicGroup>
    </Screen>
  );
}
