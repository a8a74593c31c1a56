import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, type ViewToken } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { PagesStep } from '@/lib/import/import-flow';
import { SPACE, WIDE_SCREEN } from '@/lib/theme/measures';

import { PageTile } from './PageTile';
import { RefusalNotice } from './RefusalNotice';

const LEAST_TILE_WIDTH = 136;
const TILE_SHAPE = 1.12;

type Props = { step: PagesStep; onChoose: (page: number) => void; onCancel: () => void };

export function PagesScreen({ step: { file, pdf, lastChosen = 1, refusal }, onChoose, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const { left, right } = useSafeAreaInsets();
  const across = Math.min(useWindowDimensions().width - left - right, WIDE_SCREEN) - 2 * SPACE.gutter + SPACE.between;
  const columns = Math.max(2, Math.floor(across / (LEAST_TILE_WIDTH + SPACE.between)));
  const width = Math.floor(across / columns) - SPACE.between;
  const height = Math.round(width * TILE_SHAPE);
  const rowHeight = height + SPACE.between;
  const pages = useMemo(() => Array.from({ length: pdf.pageCount }, (_, index) => index + 1), [pdf]);
  const [inView, setInView] = useState<number[]>();
  // A FlatList must keep the one that it was first given.
  const noteInView = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<number>[] }) => setInView(viewableItems.map(({ item }) => item)),
    [],
  );

  return (
    <Screen
      back
      scroll={false}
      title={t('import.pages.title')}
      caption={t('import.pages.caption', { pages: pdf.pageCount, name: file.name })}
      footer={
        <>
          {refusal && <RefusalNotice refusal={refusal} />}
          <Button kind="plain" label={t('import.pages.anotherFile')} onPress={onCancel} />
        </>
      }
    >
      <FlatList
        key={columns}
        data={pages}
        numColumns={columns}
        keyExtractor={String}
        renderItem={({ item }) => (
          <PageTile
            pdf={pdf}
            page={item}
            width={width}
            height={height}
            isInView={inView?.includes(item) ?? true}
            onChoose={onChoose}
          />
        )}
        onViewableItemsChanged={noteInView}
        getItemLayout={(_, row) => ({ length: rowHeight, offset: rowHeight * row, index: row })}
        initialScrollIndex={Math.floor((lastChosen - 1) / columns)}
        initialNumToRender={5}
        windowSize={3}
        columnWrapperStyle={styles.row}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.between, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.between },
});
