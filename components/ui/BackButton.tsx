import { router, type Href } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { takeBackButton } from '@/lib/platform/back-button';

import { IconButton } from './IconButton';

type Props = {
  /** Where a screen that was opened by a link, with no history, goes instead. */
  parent?: Href;
  /** Goes back a step within the screen, in place of leaving it. */
  onPress?: () => void;
};

export function BackButton({ parent = '/', onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const leave = (): void => (router.canGoBack() ? router.back() : router.replace(parent));
  useEffect(() => onPress && takeBackButton(onPress), [onPress]);
  return <IconButton icon="arrow-left" label={t('common.back')} tapGroup="back" onPress={onPress ?? leave} />;
}
