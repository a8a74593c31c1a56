import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { ToolButton } from '@/lib/editor/tool';
import { useWorkspace } from '@/lib/hooks/use-workspace';

type Props = { button: ToolButton<unknown> } & Pick<ComponentProps<typeof Button>, 'compact' | 'style'>;

export function ToolButtonView({ button: { press, primary, ...button }, ...look }: Props): ReactElement {
  const { editor } = useWorkspace();
  return (
    <Button
      {...button}
      {...look}
      kind={primary ? 'primary' : 'plain'}
      iconOnly={button.icon !== undefined}
      onPress={() => editor.apply(press())}
    />
  );
}
