import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectHeader } from '@/components/project/ProjectHeader';
import { Button } from '@/components/ui/Button';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useOpenProject } from '@/lib/hooks/use-workspace';
import { LABEL_LANGUAGES } from '@/lib/validations/project';

export function AnalysisHeader(): ReactElement {
  const { t } = useTranslation();
  const { project, change } = useOpenProject((open) => open);
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  const languages = LABEL_LANGUAGES.map((labelLang) => ({
    label: t(`common.language.${labelLang}`),
    chosen: labelLang === project.labelLang,
    onChoose: () => change({ labelLang }),
  }));
  const name = (
    <Text variant="caption" ink="mutedText" numberOfLines={1}>
      {project.name}
    </Text>
  );
  return (
    <ProjectHeader title={t('analysis.title')} under={name} parent={`/projects/${project.id}`}>
      <IconButton icon="translate" label={t('common.language.title')} onPress={() => setChoosingLanguage(true)} />
      <Button label={t('analysis.export')} onPress={() => router.navigate(`/projects/${project.id}/export`)} />
      {choosingLanguage && (
        <ChoiceSheet
          title={t('common.language.title')}
          choices={languages}
          onClose={() => setChoosingLanguage(false)}
        />
      )}
    </ProjectHeader>
  );
}
