import { Text } from '@mantine/core';

import { formatCount } from '../../../src/domain/labels';
import { Section } from '../components/Section';
import classes from './imports.module.css';
import type { ImportReport } from './useImportJob';

interface Props {
  report: ImportReport;
  description: string;
}

export function RejectionSection({
  report: { rejections, counts },
  description,
}: Props) {
  if (rejections.length === 0) {
    return null;
  }
  return (
    <Section
      title={formatCount(counts.rejected, 'rejected row')}
      description={description}
    >
      <ul
        className={`${classes.rows} ${classes.rejections}`}
        aria-label="Rejected rows"
        tabIndex={0}
      >
        {rejections.map(({ location, header, message }, index) => (
          <li key={index}>
            <Text fw={600} size="sm" c="closure">
              {header ? `${location}, column “${header}”` : location}
            </Text>
            <Text size="sm">{message}</Text>
          </li>
        ))}
      </ul>
      {rejections.length < counts.rejected && (
        <Text size="sm" c="dimmed">
          These are the first {rejections.length}.
        </Text>
      )}
    </Section>
  );
}
