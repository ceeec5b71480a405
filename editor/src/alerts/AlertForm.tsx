import {
  Alert,
  SegmentedControl,
  Stack,
  Textarea,
  TextInput,
  Title,
} from '@mantine/core';
import { CircleCheck, Info } from 'lucide-react';
import { useRef, useState } from 'react';
import { useNavigate, useSearchParams } from 'react-router';

import { SEVERITY_LABELS } from '../../../src/domain/alerts';
import type { Severity } from '../../../src/domain/content';
import { useTimeZoneLookup } from '../api/ReferenceData';
import { ChoiceChips } from '../forms/ChoiceChips';
import { FieldGroup } from '../forms/FieldGroup';
import { RecordForm } from '../forms/RecordForm';
import type { RecordProps } from '../forms/RecordLoader';
import { RecordPage } from '../forms/RecordPage';
import { useRecordEditor } from '../forms/useRecordEditor';
import { createOptions } from '../forms/values';
import { PushAudience } from '../push/PushAudience';
import { PushDeliveryCounts } from '../push/PushDeliveryCounts';
import { Age } from '../time/Age';
import { formatInstant, formatTimeZone } from '../time/zonedTime';
import { AlertPreview } from './AlertPreview';
import {
  END_MODE_LABELS,
  getAlertFields,
  getAlertValues,
  getExpiry,
  validateAlert,
  type AlertGroup,
  type AlertValues,
} from './alertValues';
import { EndAlertButton } from './EndAlertButton';
import { PropertiesField } from './PropertiesField';
import { TargetFields } from './TargetFields';

const SEVERITY_OPTIONS = createOptions(SEVERITY_LABELS).reverse();

function describeEnd(
  values: AlertValues,
  timeZone: string,
): string | undefined {
  if (values.endMode !== 'tonight' && values.endMode !== 'threeDays') {
    return undefined;
  }
  // Midnight is named by the day that it ends.
  const expiryMs = Date.parse(
    getExpiry(values, { now: new Date(), timeZone }) ?? '',
  );
  const lastMinute = new Date(expiryMs - 60_000).toISOString();
  return `Shown through ${formatInstant(lastMinute, timeZone)}, ${formatTimeZone(timeZone)}.`;
}

function AlertStatus({ alert }: { alert: AlertGroup }) {
  return alert.isActive ? (
    <Alert icon={<CircleCheck />} role="note" py="sm">
      Showing in the app · <Age instant={alert.postedAt} />
    </Alert>
  ) : (
    <Alert color="info" icon={<Info />} role="note" py="sm">
      This alert has ended. To show it again, give it a later end.
    </Alert>
  );
}

export function AlertForm({ record }: RecordProps<'alerts'>) {
  const navigate = useNavigate();
  const [params] = useSearchParams();
  const getTimeZone = useTimeZoneLookup();
  // Every submit of this form has one id, so a repeat cannot post a second alert.
  const [newId] = useState(() => crypto.randomUUID());
  const editor = useRecordEditor({
    kind: 'alerts',
    record,
    getValues: alert => {
      const propertyIds = alert?.propertyIds ?? params.getAll('propertyId');
      return getAlertValues(alert, propertyIds, getTimeZone(...propertyIds));
    },
    getBody: (values, alert) => ({
      id: alert?.id ?? newId,
      ...getAlertFields(values, {
        now: new Date(),
        timeZone: getTimeZone(...values.propertyIds),
        storedExpiry: alert?.expiresAt,
      }),
    }),
    validate: validateAlert,
    // A new alert's page shows how its push is going.
    getNextPath: ({ id }) => (record ? '/alerts' : `/alerts/${id}`),
    successMessage: record ? 'Alert saved.' : 'Alert posted.',
  });
  const { form } = editor;
  const { values } = form;
  const timeZone = getTimeZone(...values.propertyIds);
  const suggestedTitle = useRef('');

  /** Replaces only an empty title or an earlier suggestion, never typed text. */
  function suggestTitle(title: string) {
    const current = form.getValues();
    if (current.title === '' || current.title === suggestedTitle.current) {
      suggestedTitle.current = current.severity === 'closure' ? title : '';
      form.setFieldValue('title', suggestedTitle.current);
    }
  }

  function changeSeverity(severity: Severity) {
    form.setFieldValue('severity', severity);
    suggestTitle('');
  }

  function changeProperties(propertyIds: string[]) {
    form.setFieldValue('propertyIds', propertyIds);
    // A trail or feature belongs to the previous property.
    if (values.target === 'trail' || values.target === 'feature') {
      form.setValues({ target: null, trailId: null, mapFeatureId: null });
      suggestTitle('');
    }
  }

  const aside = (
    <Stack gap="sm">
      <Title order={2} size="h3">
        What visitors will see
      </Title>
      <AlertPreview values={values} />
      {record ? (
        <PushDeliveryCounts groupId={record.id} />
      ) : (
        <PushAudience propertyIds={values.propertyIds} />
      )}
    </Stack>
  );

  return (
    <RecordPage
      kind="alerts"
      id={record?.id}
      title={record ? 'Edit alert' : 'Post an alert'}
      actions={
        record?.isActive && (
          <EndAlertButton alert={record} onEnded={() => navigate('/alerts')} />
        )
      }
    >
      <RecordForm
        editor={editor}
        submitLabel={record ? 'Save' : 'Post alert'}
        aside={aside}
      >
        {record && <AlertStatus alert={record} />}
        <PropertiesField
          propertyIds={values.propertyIds}
          onChange={changeProperties}
          error={form.errors.propertyIds}
        />
        <FieldGroup label="Severity">
          <SegmentedControl
            data={SEVERITY_OPTIONS}
            value={values.severity}
            onChange={changeSeverity}
          />
        </FieldGroup>
        <TargetFields form={form} onTitleSuggested={suggestTitle} />
        <TextInput label="Title" {...form.getInputProps('title')} />
        <Textarea
          label="Details"
          placeholder="Optional"
          autosize
          {...form.getInputProps('body')}
        />
        <ChoiceChips
          label="Ends"
          description={describeEnd(values, timeZone)}
          options={createOptions(END_MODE_LABELS)}
          {...form.getInputProps('endMode')}
        />
        {values.endMode === 'custom' && (
          <TextInput
            type="datetime-local"
            label="End time"
            autoFocus={form.isDirty('endMode')}
            description={formatTimeZone(timeZone)}
            {...form.getInputProps('expiresAt')}
          />
        )}
      </RecordForm>
    </RecordPage>
  );
}
