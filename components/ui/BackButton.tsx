import { router, type Href } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { takeBackButton } from '@/lib/platform/system-ui';

import { IconButton } from './IconButton';

type Props = {
  /** Where a screen that was opened by a link, with no history, goes instead. */
  parent?: Href;
  /** Goes back a step within the screen, in place of leaving it. */
  onPress?: () => void;
  /** Asked before the screen is left. */
  mayLeave?: () => boolean;
};

export function BackButton({ parent = '/', onPress, mayLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const leave = (): void => {
    if (mayLeave?.() === false) return;
    if (router.canGoBack()) router.back();
    else router.replace(parent);
  };
  useEffect(() => onPress && takeBackButton(onPress), [onPress]);
  return <IconButton icon="arrow-left" label={t('common.back')} tapGroup="back" onPress={onPress ?? leave} />;
}
