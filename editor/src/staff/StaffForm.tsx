import { Switch, TextInput } from '@mantine/core';

import { Page } from '../components/Page';
import { ChoiceChips } from '../forms/ChoiceChips';
import { RecordForm } from '../forms/RecordForm';
import type { RecordProps } from '../forms/RecordLoader';
import { useRecordEditor } from '../forms/useRecordEditor';
import { createOptions } from '../forms/values';
import { ROLE_LABELS } from './roles';
import { StaffActions } from './StaffActions';

export function StaffForm({ record }: RecordProps<'staff'>) {
  const editor = useRecordEditor({
    kind: 'staff',
    record,
    getValues: member => ({
      name: member?.name ?? '',
      email: member?.email ?? '',
      role: member?.role ?? 'editor',
      isActive: member?.isActive ?? true,
    }),
    getBody: values => values,
    successMessage: record ? 'Account saved.' : 'Invitation sent.',
  });
  const { form } = editor;
  return (
    <Page
      title={record?.name ?? 'Invite someone'}
      description={
        record?.email ??
        'They get an email with a link to choose their password.'
      }
      parent={{ label: 'Staff', to: '/staff' }}
      actions={record && <StaffActions member={record} />}
    >
      <RecordForm
        editor={editor}
        submitLabel={record ? 'Save' : 'Send invitation'}
      >
        <TextInput label="Name" {...form.getInputProps('name')} />
        {!record && (
          <TextInput
            label="Email"
            type="email"
            autoComplete="off"
            {...form.getInputProps('email')}
          />
        )}
        <ChoiceChips
          label="Role"
          description="Editors publish content and alerts. Admins also manage staff."
          options={createOptions(ROLE_LABELS)}
          {...form.getInputProps('role')}
        />
        {record && (
          <Switch
            label="Can sign in"
            description="Turning this off signs them out everywhere."
            {...form.getInputProps('isActive', { type: 'checkbox' })}
          />
        )}
      </RecordForm>
    </Page>
  );
}
