import type { ComponentProps, ReactElement } from 'react';

import { Button } from './Button';
import type { IconName } from './Icon';

type Props = Omit<ComponentProps<typeof Button>, 'iconOnly'> & { icon: IconName };

export function IconButton({ kind = 'plain', ...rest }: Props): ReactElement {
  return <Button kind={kind} iconOnly {...rest} />;
}
