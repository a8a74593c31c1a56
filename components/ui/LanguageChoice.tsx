import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LABEL_LANGUAGES } from '@/lib/validations/project';
import type { LabelLanguage } from '@/types/project';

import { Segmented } from './Segmented';

type Props = { value: LabelLanguage; onChange: (language: LabelLanguage) => void };

export function LanguageChoice(props: Props): ReactElement {
  const { t } = useTranslation();
  const options = LABEL_LANGUAGES.map((value) => ({ value, label: t(`common.language.${value}`) }));
  return <Segmented label={t('common.language.title')} options={options} {...props} />;
}
