import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

type Props = { title: string; caption: string; onLeave: () => void };

/** Something cannot be shown; the only way on is the list. */
export function DeadEnd({ title, caption, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="alert-circle-outline" tone="danger" title={title} caption={caption}>
        <Button label={t('common.backToPlans')} onPress={onLeave} />
      </EmptyState>
    </Screen>
  );
}
