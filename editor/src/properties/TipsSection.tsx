import { ActionIcon, Group, Textarea } from '@mantine/core';
import { ArrowUp } from 'lucide-react';

import { Section } from '../components/Section';
import {
  AddItemButton,
  ListError,
  RemoveItemButton,
} from '../forms/ListControls';
import type { PropertySectionProps } from './propertyValues';

export function TipsSection({ form }: PropertySectionProps) {
  return (
    <Section
      title="Know before you go"
      description="Short tips, the most important first."
    >
      {form.values.knowBeforeYouGo.map((_, index) => (
        <Group key={index} gap={0} wrap="nowrap" align="start">
          <Textarea
            aria-label={`Tip ${index + 1}`}
            autosize
            flex={1}
            mr={4}
            {...form.getInputProps(`knowBeforeYouGo.${index}`)}
          />
          <ActionIcon
            aria-label={`Move tip ${index + 1} up`}
            style={{ visibility: index === 0 ? 'hidden' : undefined }}
            onClick={() =>
              form.reorderListItem('knowBeforeYouGo', {
                from: index,
                to: index - 1,
              })
            }
          >
            <ArrowUp size={18} />
          </ActionIcon>
          <RemoveItemButton
            label={`Tip ${index + 1}`}
            onRemove={() => form.removeListItem('knowBeforeYouGo', index)}
          />
        </Group>
      ))}
      <ListError error={form.errors.knowBeforeYouGo} />
      <AddItemButton onClick={() => form.insertListItem('knowBeforeYouGo', '')}>
        Add tip
      </AddItemButton>
    </Section>
  );
}
