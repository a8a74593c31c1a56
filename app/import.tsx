import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { RestoreScreen } from '@/components/backup/RestoreScreen';
import { NamingScreen } from '@/components/import/NamingScreen';
import { PagesScreen } from '@/components/import/PagesScreen';
import { SourceScreen } from '@/components/import/SourceScreen';
import { WorkingScreen } from '@/components/import/WorkingScreen';
import { useImport } from '@/lib/hooks/use-import';

export default function ImportRoute(): ReactElement {
  const { current, pick, choosePage, cancel, saving } = useImport(({ id }) => router.replace(`/projects/${id}`));
  const [typed, setTyped] = useState<{ fileUri: string; name: string }>();
  switch (current.step) {
    case 'source':
      return <SourceScreen step={current} onPick={pick} />;
    case 'working':
      return <WorkingScreen step={current} onCancel={cancel} />;
    case 'pages':
      return <PagesScreen step={current} onChoose={choosePage} onCancel={cancel} />;
    case 'backup':
      return <RestoreScreen file={current.file} onAnotherFile={cancel} />;
    case 'naming':
      return (
        <NamingScreen
          step={current}
          typedName={typed?.fileUri === current.file.uri ? typed.name : undefined}
          saving={saving}
          onCancel={(name) => {
            setTyped({ fileUri: current.file.uri, name });
            cancel();
          }}
        />
      );
  }
}
