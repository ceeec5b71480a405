import { Stack, Text, Title } from '@mantine/core';

import fallbackUrl from '../../../src/assets/illustrations/ridge-day.jpg';
import classes from './ImageCardPreview.module.css';

interface Props {
  imageUrl: string | undefined;
  title: string;
  subtitle?: string;
}

/** A title over an image, as the app's cards draw it. */
export function ImageCardPreview({
  imageUrl = fallbackUrl,
  title,
  subtitle,
}: Props) {
  return (
    <Stack gap="sm">
      <Title order={2} size="h3">
        What visitors will see
      </Title>
      <div className={classes.card}>
        <img src={imageUrl} alt="" className={classes.image} />
        <div className={classes.caption}>
          <Text ff="heading" fw={700} size="lg" lineClamp={2}>
            {title}
          </Text>
          <Text size="sm">{subtitle}</Text>
        </div>
      </div>
    </Stack>
  );
}
