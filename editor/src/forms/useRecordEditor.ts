import { useForm, type FormValidateInput } from '@mantine/form';
import { useState } from 'react';
import { useLocation, useNavigate } from 'react-router';

import { hasStatus } from '../api/client';
import {
  loadRecord,
  saveRecord,
  type RecordBody,
  type RecordKind,
  type StoredRecord,
} from '../api/records';
import { notifySuccess } from '../components/notify';
import { getChangedFields, isEqual, mergeValues } from './mergeValues';
import { WITHOUT_PROMPT } from './UnsavedChangesPrompt';
import { useSubmit } from './useSubmit';

interface Options<Kind extends RecordKind, Values> {
  kind: Kind;
  /** Null for a new record. */
  record: StoredRecord<Kind> | null;
  getValues: (record: StoredRecord<Kind> | null) => Values;
  getBody: (
    values: Values,
    record: StoredRecord<Kind> | null,
  ) => RecordBody<Kind>;
  /** Only for rules that the server cannot check. */
  validate?: FormValidateInput<Values>;
  /** Where to go after saving. The default is the list. */
  getNextPath?: (saved: StoredRecord<Kind>) => string;
  successMessage?: string;
}

/** Another editor's save, which got to the server first. */
export interface Conflict {
  theirFields: string[];
  /** The fields that both editors changed, to different values. */
  contestedFields: string[];
  keepBoth: () => void;
  discardMine: () => void;
}

export type RecordEditor<
  Kind extends RecordKind,
  Values extends object,
> = ReturnType<typeof useRecordEditor<Kind, Values>>;

/** The state of a form that creates or edits one record. No failure clears its input. */
export function useRecordEditor<
  Kind extends RecordKind,
  Values extends object,
>({
  kind,
  record: loadedRecord,
  getValues,
  getBody,
  validate,
  getNextPath = () => `/${kind}`,
  successMessage = 'Saved. Visitors can see it now.',
}: Options<Kind, Values>) {
  const navigate = useNavigate();
  const { pathname } = useLocation();
  const [base, setBase] = useState(() => ({
    record: loadedRecord,
    values: getValues(loadedRecord),
  }));
  const [newerRecord, setNewerRecord] = useState<StoredRecord<Kind> | null>(
    null,
  );
  const form = useForm<Values>({ initialValues: base.values, validate });

  /** Continues from `record`, keeping what was typed since the form held `previousValues`. */
  function rebase(record: StoredRecord<Kind>, previousValues: Values) {
    const values = getValues(record);
    form.setValues(mergeValues(previousValues, form.getValues(), values));
    setBase({ record, values });
    setNewerRecord(null);
  }

  async function loadNewerRecord(error: Error) {
    if (base.record && hasStatus(error, 409)) {
      // If this fails too, the 409's own message is shown, and saving again retries.
      const latest = await loadRecord(kind, base.record.id).catch(() => null);
      setNewerRecord(latest?.version === base.record.version ? null : latest);
    }
  }

  const { mutation, formProps } = useSubmit(form, {
    send: values => saveRecord(kind, getBody(values, base.record), base.record),
    onError: loadNewerRecord,
    onSuccess: (saved, submittedValues) => {
      notifySuccess(successMessage);
      rebase(saved, submittedValues);
      const nextPath = getNextPath(saved);
      if (nextPath !== pathname) {
        navigate(nextPath, { ...WITHOUT_PROMPT, replace: !base.record });
      }
    },
  });

  function describeConflict(record: StoredRecord<Kind>): Conflict {
    const theirs = getValues(record);
    const theirFields = getChangedFields(base.values, theirs);
    const myFields = getChangedFields(base.values, form.values);
    const resolve = (previousValues: Values) => {
      rebase(record, previousValues);
      mutation.reset();
    };
    return {
      theirFields,
      contestedFields: theirFields.filter(
        field =>
          myFields.includes(field) &&
          !isEqual(form.values[field], theirs[field]),
      ),
      keepBoth: () => resolve(base.values),
      discardMine: () => resolve(form.getValues()),
    };
  }

  return {
    kind,
    record: base.record,
    form,
    formProps,
    isDirty: !isEqual(form.values, base.values),
    isSaving: mutation.isPending,
    error: mutation.error,
    conflict: newerRecord && describeConflict(newerRecord),
  };
}
