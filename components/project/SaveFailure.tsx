import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePalette } from '@/lib/hooks/use-palette';
import { useOpenProject } from '@/lib/hooks/use-workspace';

/** Stays under every screen of the project until a save works. */
export function SaveFailure(): ReactElement | null {
  const { t } = useTranslation();
  const { page } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const fault = useOpenProject((open) => open.saveFault);
  const flush = useOpenProject((open) => open.flush);
  if (!fault) return null;
  return (
    <View style={[styles.bar, { backgroundColor: page, paddingBottom: bottom + 8 }]}>
      {fault === 'write-failed' ? (
        <Notice tone="danger" message={t('project.saveFailed')}>
          <Button kind="plain" label={t('common.tryAgain')} onPress={() => void flush()} />
        </Notice>
      ) : (
        <Notice tone="danger" message={t('project.saveRefused', { cause: t(`projects.fault.${fault}`) })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: 8 } });
