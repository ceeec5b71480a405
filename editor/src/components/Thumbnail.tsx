import { Avatar } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';

import type { ThemeColor } from '../theme/theme';

interface Props {
  /** Shown when there is no image. */
  icon: LucideIcon;
  url?: string | null;
  color?: ThemeColor;
}

export function Thumbnail({ icon: Icon, url, color = 'accent' }: Props) {
  return (
    <Avatar
      src={url}
      alt=""
      color={color}
      size={44}
      radius="md"
      imageProps={{ loading: 'lazy' }}
    >
      <Icon size={20} />
    </Avatar>
  );
}
