import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/** `parent` is where a screen that was opened by a link, with no history, goes instead. */
export function BackButton({ parent = '/' }: { parent?: Href }): ReactElement {
  const { t } = useTranslation();
  const leave = (): void => (router.canGoBack() ? router.back() : router.replace(parent));
  return <IconButton icon="arrow-left" label={t('common.back')} onPress={leave} />;
}
